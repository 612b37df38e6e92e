import {build} from 'vite';
import {createViteConfig} from '../../../dev/viteConfig';

export default async function buildApp() {
  await build(createViteConfig({isProduction: true}));
}
