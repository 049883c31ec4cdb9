import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import NativeWebViewModule from 'react-native-webview/lib/NativeRNCWebViewModule';

import { CardEntryView } from './CardEntryView';

// Only the native module is replaced, so the library's own navigation logic runs.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));

const PAGE_URL = 'https://api.example.com/payments/card-pages/1';

function renderCardPage(url = PAGE_URL) {
  const onError = jest.fn();
  render(<CardEntryView onError={onError} url={url} />);
  return { onError };
}

function getNativeView() {
  return screen.UNSAFE_getByType('RNCWebView');
}

function emitNativeEvent(eventName, nativeEvent = {}) {
  fireEvent(getNativeView(), eventName, { nativeEvent, persist: jest.fn(), isDefaultPrevented: () => false });
}

/** Returns whether the native view is told to load the request. */
function requestNavigation(request) {
  emitNativeEvent('shouldStartLoadWithRequest', { lockIdentifier: 1, ...request });
  return jest.mocked(NativeWebViewModule.shouldStartLoadWithLockIdentifier).mock.lastCall[0];
}

it('loads the page without keeping cookies, cache or form data', () => {
  renderCardPage();

  expect(getNativeView().props).toMatchObject({
    newSource: { uri: PAGE_URL },
    incognito: true,
    cacheEnabled: false,
    saveFormDataDisabled: true,
  });
});

describe('navigation', () => {
  it.each([PAGE_URL, 'http://salon.test:5000/payments/card-pages/1'])(
    'stays possible within the origin of %s',
    (url) => {
      renderCardPage(url);

      expect(requestNavigation({ url: `${url}/done`, isTopFrame: true })).toBe(true);
    },
  );

  it.each([
    'https://other.example.com/',
    'https://api.example.com.other.test/',
    'https://api.example.com@other.test/',
    'https://api.example.com:8443/',
    'http://api.example.com/',
    'tel:+12015550123',
  ])('to %s is blocked and not handed to another app', (url) => {
    renderCardPage();

    expect(requestNavigation({ url, isTopFrame: true })).toBe(false);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });

  it('counts as top-level when isTopFrame is missing', () => {
    renderCardPage();

    expect(requestNavigation({ url: 'https://other.example.com/' })).toBe(false);
  });

  it("is allowed in a gateway's iframe", () => {
    renderCardPage();

    expect(requestNavigation({ url: 'https://gateway.example.com/fields', isTopFrame: false })).toBe(true);
  });

  it('to a new window is intercepted', () => {
    renderCardPage();

    expect(getNativeView().props.hasOnOpenWindowEvent).toBe(true);
  });
});

describe('onError', () => {
  it('fires when the page cannot load', () => {
    const { onError } = renderCardPage();

    emitNativeEvent('loadingError', { code: -2, description: 'net::ERR_NAME_NOT_RESOLVED' });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it.each([404, 410, 500, 503])('fires for status %i', (statusCode) => {
    const { onError } = renderCardPage();

    emitNativeEvent('httpError', { statusCode });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('does not fire when the form returns with inline errors', () => {
    const { onError } = renderCardPage();

    emitNativeEvent('httpError', { statusCode: 422 });

    expect(onError).not.toHaveBeenCalled();
  });

  it.each(['contentProcessDidTerminate', 'renderProcessGone'])('fires on %s', (eventName) => {
    const { onError } = renderCardPage();

    emitNativeEvent(eventName);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('fires when a page of another origin loads unchecked', () => {
    const { onError } = renderCardPage();

    emitNativeEvent('loadingStart', { url: 'https://other.example.com/' });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it.each([PAGE_URL, 'about:blank'])('does not fire when %s loads', (url) => {
    const { onError } = renderCardPage();

    emitNativeEvent('loadingStart', { url });

    expect(onError).not.toHaveBeenCalled();
  });
});
