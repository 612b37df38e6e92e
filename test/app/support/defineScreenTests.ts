import {screen} from '@testing-library/react-native/pure';
import {
  getNavigation,
  resetStorage,
  resetToScreen,
  startApp,
  stopApp,
} from './app';
import {rootScreenCases, tabScreenCases} from './screenCases';

const screenCases = [
  ...Object.entries(tabScreenCases),
  [undefined, rootScreenCases],
].flatMap(([tabName, cases]) =>
  Object.entries(cases).map(([name, [expectedText, params]]) => ({
    tabName,
    name,
    params,
    expectedText,
  })),
);

function countMatches(text) {
  return [
    screen.queryAllByText,
    screen.queryAllByDisplayValue,
    screen.queryAllByLabelText,
  ].flatMap(queryAll => queryAll(text, {exact: false})).length;
}

/** A phone throws on a string outside Text; the test renderer does not. */
function findBareStrings({type, children}) {
  return type === 'Text'
    ? []
    : (children ?? []).flatMap(child =>
        typeof child === 'string' ? child : findBareStrings(child),
      );
}

function listRouteNames({routeNames, routes}) {
  return [
    ...routeNames,
    ...routes.flatMap(route =>
      route.state ? listRouteNames(route.state) : [],
    ),
  ];
}

export function defineScreenTests() {
  beforeAll(() => resetStorage().then(() => startApp()));
  afterAll(stopApp);

  test.each(screenCases)(
    '$name shows its content',
    async ({tabName, name, params, expectedText}) => {
      await resetToScreen(name, params, tabName);
      expect(countMatches(expectedText)).toBeGreaterThan(0);
      expect([screen.toJSON()].flat().flatMap(findBareStrings)).toEqual([]);
    },
  );

  test('every registered screen has a case', async () => {
    const tabNames = Object.keys(tabScreenCases);
    const registeredNames = [];
    for (const [tabName, cases] of Object.entries(tabScreenCases)) {
      await resetToScreen(Object.keys(cases)[0], undefined, tabName);
      registeredNames.push(...listRouteNames(getNavigation().getRootState()));
    }
    expect(
      new Set([...tabNames, ...screenCases.map(({name}) => name)]),
    ).toEqual(new Set(registeredNames));
  });
}
