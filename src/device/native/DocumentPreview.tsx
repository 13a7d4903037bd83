import { WebView } from 'react-native-webview';
import type { DocumentPreviewProps } from '../Device';

export const DocumentPreview = ({ html, label }: DocumentPreviewProps) => (
  <WebView
    accessibilityLabel={label}
    source={{ html }}
    originWhitelist={['about:*']}
    javaScriptEnabled={false}
    dataDetectorTypes={['none']}
  />
);
