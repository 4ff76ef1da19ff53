// The screens that can be navigated to, and what each is given.
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Draft } from '../hooks/useDraft';
import type { FigureFields } from '../inventory/figure';
import type { Filters } from '../inventory/search/filters';

export type TabRoutes = {
  /** `browse` clears the search and shows only what passes those filters. */
  Collection: { selectedId?: string; browse?: Partial<Filters> } | undefined;
  Statistics: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Figure: { id: string; from: 'list' | 'statistics' | 'editor' };
  /** Without an id it adds a figure. */
  Editor: { id?: string; prefill?: Partial<FigureFields>; draft?: Draft };
  Sizing: undefined;
  Categories: undefined;
  About: undefined;
  Import: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<StackRoutes>
>;
