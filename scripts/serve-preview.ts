/** Serves the output of `npm run build:preview` on the loopback interface. */
import { createServer } from 'node:http';

import sirv from 'sirv';

const previewDirectory = process.env.PREVIEW_DIRECTORY ?? 'dev/dist';
const port = Number(process.env.PREVIEW_PORT ?? 8090);

createServer(sirv(previewDirectory, { single: true, dotfiles: true })).listen(port, '127.0.0.1');
