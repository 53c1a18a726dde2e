import { ensureWebBuild } from './ensureWebBuild';

afterEach(() => jest.restoreAllMocks());

it.each(['rail.example.org', 'localhost:8080'])('refuses to build on PROXY_URL=%s', async (url) => {
  jest.replaceProperty(process, 'env', { ...process.env, PROXY_URL: url });
  await expect(ensureWebBuild()).rejects.toThrow('PROXY_URL: It must');
});
