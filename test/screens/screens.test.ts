import {test as baseTest} from '@playwright/test';
import {loadSamples} from '../../dev/samples/loadSamples';
import {testLogins} from '../../dev/testLogins';
import {provideOpenPhone} from '../e2e/support/fixtures';
import {startTestBackend} from '../support/testBackend';
import {defineScreenTests} from './captureScreen';
import {catalog} from './catalog';

const test = baseTest.extend({
  backend: [
    async ({}, provide) => {
      const backend = await startTestBackend();
      await loadSamples(backend);
      await provide({
        ...backend,
        member: await backend.register(testLogins.member),
      });
      await backend.close();
    },
    {scope: 'worker'},
  ],
  openPhone: provideOpenPhone,
});

defineScreenTests(test, catalog);
