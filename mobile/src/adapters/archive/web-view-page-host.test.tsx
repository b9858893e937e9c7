import { act, render, screen } from '@testing-library/react-native';
import { createWebViewPageHost } from './web-view-page-host.tsx';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAGE_URL = 'http://127.0.0.1:50000/token/';

const queryWebViews = () => screen.container.queryAll((element) => element.type === 'WebView');

async function openPage() {
  const { pageHost, PageHostView } = createWebViewPageHost();
  const closePage = await pageHost.openPage(PAGE_URL);
  await render(<PageHostView />);
  return closePage;
}

test('mounts a WebView for an open page', async () => {
  await openPage();

  expect(queryWebViews().map((webView) => webView.props.source)).toEqual([{ uri: PAGE_URL }]);
});

test('unmounts the WebView when the page closes', async () => {
  await act(await openPage());

  expect(queryWebViews()).toHaveLength(0);
});

test.each([
  [PAGE_URL, true],
  ['https://example.com/', false],
])('answers a navigation to %s with %s', async (url, isAllowed) => {
  await openPage();

  expect(queryWebViews()[0].props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});
