import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ButtonRow, EmptyState, Header, ListScreen} from '../../components/ui';
import {usePlatform} from '../../hooks/usePlatform';
import type {StackScreenProps} from '../../navigation/types';
import {colors, spacing} from '../../theme';
import {usePdfSharing} from './usePdfSharing';

export default function PdfPreviewScreen({route}: StackScreenProps<'PdfPreview'>): React.JSX.Element {
  const {title, ...pdf} = route.params;
  const {t} = useTranslation();
  const {PdfViewer} = usePlatform();
  const pdfSharing = usePdfSharing();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);

  const footer = (
    <ButtonRow
      buttons={[
        {
          label: t('receipt.pdf.save'),
          icon: Download,
          variant: 'secondary',
          onPress: () => pdfSharing.mutate({...pdf, target: {type: 'downloads'}}),
        },
        {
          label: t('receipt.pdf.share'),
          icon: Share2,
          onPress: () => pdfSharing.mutate({...pdf, target: {type: 'shareSheet'}}),
        },
      ]}
    />
  );

  return (
    <ListScreen header={<Header title={title} />} footer={footer}>
      {hasViewerFailed ? (
        <EmptyState
          icon={TriangleAlert}
          badgeColor={colors.error}
          title={t('receipt.pdf.viewerFailedTitle')}
          message={t('receipt.pdf.viewerFailedMessage')}
          action={{label: t('common.retry'), variant: 'text', onPress: () => setHasViewerFailed(false)}}
        />
      ) : (
        <View style={styles.viewer}>
          <PdfViewer filePath={pdf.filePath} onError={() => setHasViewerFailed(true)} />
        </View>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, marginHorizontal: -spacing.lg},
});
