// Everything about one figure, as a screen of its own or as the pane beside the list.
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Columns, useHasColumns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { dotted, figureLine } from '../../components/figureLine';
import { Loading } from '../../components/Loading';
import { Page, useContentWidth } from '../../components/Page';
import { Stack } from '../../components/Stack';
import { useCategories, useFigure } from '../../hooks/useCollection';
import { PhotoGallery } from '../photos/PhotoGallery';
import { FactsCard } from './FactsCard';
import { FigureActions } from './FigureActions';
import { HistoryCard } from './HistoryCard';
import { Portrait } from './Portrait';
import { SellingLink } from './SellingLink';
import { SizeCard } from './SizeCard';
import { ValueCard } from './ValueCard';

const TALLEST_PICTURE = 340;

interface Props {
  id: string;
  /** Absent when the figure is only looked at from the editor, whose draft must not be disturbed. */
  changes?: { onEdit: () => void; onDeleted: () => void };
  onOpen: (id: string) => void;
  onBack?: () => void;
}

export function FigureView({ id, changes, onOpen, onBack }: Props) {
  const { t } = useTranslation();
  const { labelOf } = useCategories();
  const read = useFigure(id);
  const width = useContentWidth();
  const wide = useHasColumns();

  if (!read.data) {
    return (
      <Page onBack={onBack}>
        {read.isSuccess ? <EmptyState title={t('figure.gone')} /> : <Loading read={read} />}
      </Page>
    );
  }

  const { figure, photos, history } = read.data;
  const height = Math.min(Math.round(width * 0.75), TALLEST_PICTURE);
  const title = (
    <Stack grow={wide}>
      <AppText variant="title" role="heading" selectable>
        {figure.name}
      </AppText>
      <AppText variant="small" muted selectable>
        {dotted(figureLine(figure), labelOf(figure.categoryId))}
      </AppText>
    </Stack>
  );

  return (
    <Stack grow testID="figure">
      <Page
        onBack={onBack}
        header={
          <>
            {wide ? title : <Stack grow />}
            {changes && <FigureActions figure={figure} {...changes} />}
          </>
        }
      >
        {photos.length > 0 ? (
          <PhotoGallery
            key={photos.map((photo) => photo.id).join()}
            photos={photos}
            width={width}
            height={height}
          />
        ) : (
          <Portrait figure={figure} width={width} height={height * 0.75} />
        )}
        {!wide && title}
        <Columns
          first={
            <>
              <ValueCard figure={figure} history={history} editable={!!changes} />
              <SizeCard figure={figure} onOpen={onOpen} />
              {figure.sellingUrl && <SellingLink url={figure.sellingUrl} />}
            </>
          }
          second={
            <>
              <FactsCard figure={figure} />
              {figure.notes && (
                <Card title={t('field.notes')}>
                  <AppText selectable>{figure.notes}</AppText>
                </Card>
              )}
              {history.length > 0 && <HistoryCard id={id} history={history} editable={!!changes} />}
            </>
          }
        />
      </Page>
    </Stack>
  );
}
