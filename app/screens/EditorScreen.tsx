// Reads the figure to be edited, if any, and leads on from the editor after Save.
import { Loading } from '../../components/Loading';
import { Page } from '../../components/Page';
import { useFigure } from '../../hooks/useCollection';
import type { EditorStart } from '../../hooks/useEditor';
import { EditorView } from '../../views/editor/EditorView';
import type { StackProps } from '../routes';

type Props = StackProps<'Editor'>;

export function EditorScreen(props: Props) {
  const { id } = props.route.params;
  return id ? <StoredFigureEditor {...props} id={id} /> : <Editor {...props} stored={null} />;
}

function StoredFigureEditor({ id, ...props }: Props & { id: string }) {
  const read = useFigure(id);
  if (read.data !== undefined) return <Editor {...props} stored={read.data} />;
  return (
    <Page onBack={() => props.navigation.goBack()}>
      <Loading read={read} />
    </Page>
  );
}

function Editor({ navigation, route, stored }: Props & Pick<EditorStart, 'stored'>) {
  function showSaved(id: string) {
    const cameFromFigure = navigation.getState().routes.at(-2)?.name === 'Figure';
    if (cameFromFigure) navigation.goBack();
    else navigation.replace('Figure', { id, from: 'list' });
  }
  return (
    <EditorView
      stored={stored}
      prefill={route.params.prefill}
      draft={route.params.draft}
      onCancel={() => navigation.goBack()}
      onSaved={showSaved}
      onAddAnother={(prefill) => navigation.replace('Editor', { prefill })}
      onOpenDuplicate={(id) => navigation.navigate('Figure', { id, from: 'editor' })}
    />
  );
}
