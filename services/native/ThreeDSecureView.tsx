import { useRef, useState } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ThreeDSecureViewProps } from '../types';

const WEB_PAGE = /^(https?|about|data|blob):/i;

export default function ThreeDSecureView({
  url,
  returnUrl,
  onReturn,
  renderError,
}: ThreeDSecureViewProps) {
  const returned = useRef(false);
  // A retry remounts the WebView at `url`, because reloading could repeat the bank's form POST.
  const [retryCount, setRetryCount] = useState(0);

  function noteArrival(address: string) {
    if (returned.current || !address.startsWith(returnUrl)) return;
    returned.current = true;
    onReturn();
  }

  function mayLoad(address: string) {
    noteArrival(address);
    if (WEB_PAGE.test(address)) return !returned.current;
    // Banks link to their own apps for approval. Without that app, their page offers another way.
    Linking.openURL(address).catch(() => {});
    return false;
  }

  return (
    <WebView
      key={retryCount}
      source={{ uri: url }}
      accessibilityLabel="Your bank's security check"
      incognito
      startInLoadingState
      renderError={() => renderError(() => setRetryCount(retryCount + 1))}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => mayLoad(request.url)}
      // Android does not ask before a form's POST.
      onNavigationStateChange={page => noteArrival(page.url)}
    />
  );
}
