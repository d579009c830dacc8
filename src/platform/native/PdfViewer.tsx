import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import {colors} from '../../theme';
import type {PdfViewerProps} from '../pdf';
import {buildFileUrl} from './fileUrl';

const FIT_WIDTH = 0;

export function NativePdfViewer({filePath, onError}: PdfViewerProps): React.JSX.Element {
  return (
    <Pdf
      source={{uri: buildFileUrl(filePath)}}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({viewer: {flex: 1, backgroundColor: colors.chip}});
