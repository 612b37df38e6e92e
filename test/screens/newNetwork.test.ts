import {test} from '../e2e/support/fixtures';
import {createEvent} from '../support/factories';
import {captureScreen, defineScreenTests} from './captureScreen';
import {emptyCatalog} from './catalog';

defineScreenTests(test, emptyCatalog);

// Applying would change the sample backend for the other screenshots.
test('application-sent has no serious accessibility violation', async ({
  backend,
  openPhone,
}) => {
  const event = await createEvent(backend);
  await captureScreen(openPhone, {
    name: 'application-sent',
    getAccount: backend.createMember,
    steps: [
      'tabs.EventsTab',
      phone => phone.tapText(event.title[phone.language]),
      'events.apply',
      'events.submit',
      phone =>
        phone.getText(phone.t('events.outcomes.submitted.title')).waitFor(),
    ],
  });
});
