import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import ThreeDSecureView from './ThreeDSecureView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

it("follows the bank's pages and app link, and reports the return once", () => {
  const returnUrl = 'https://api.example.com/v1/payments/return';
  const onReturn = jest.fn();
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Not installed'));
  render(
    <ThreeDSecureView
      url="https://bank.example.com"
      returnUrl={returnUrl}
      onReturn={onReturn}
      renderError={jest.fn()}
    />,
  );
  const { onShouldStartLoadWithRequest: mayLoad, onNavigationStateChange } = screen.root.props;

  expect(mayLoad({ url: `https://bank.example.com/?next=${returnUrl}` })).toBe(true);
  expect(mayLoad({ url: 'bankapp://approve' })).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith('bankapp://approve');
  expect(onReturn).not.toHaveBeenCalled();

  expect(mayLoad({ url: `${returnUrl}?status=failed` })).toBe(false);
  onNavigationStateChange({ url: returnUrl });
  expect(onReturn).toHaveBeenCalledTimes(1);
});

it('remounts the web view on a retry after a load error', () => {
  const renderError = jest.fn();
  render(
    <ThreeDSecureView
      url="https://bank.example.com"
      returnUrl="https://api.example.com/v1/payments/return"
      onReturn={jest.fn()}
      renderError={renderError}
    />,
  );
  const failedWebView = screen.root;
  failedWebView.props.renderError();
  const [retry] = renderError.mock.lastCall;

  act(retry);
  expect(screen.root).not.toBe(failedWebView);
});
