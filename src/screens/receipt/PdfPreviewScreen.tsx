import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function PdfPreviewScreen(): React.JSX.Element {
  return (
    <Screen header={<Header title="PdfPreview" leading="back" />}>
      <ListSkeleton />
    </Screen>
  );
}
