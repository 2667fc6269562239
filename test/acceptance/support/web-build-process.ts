import { serveWebBuild } from './serve-web-build';

const { url, close } = await serveWebBuild();
process.once('disconnect', close);
process.send?.(url);
