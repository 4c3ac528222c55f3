import { resolveExpoModules } from './expo-cli';

function findTipBillingModule(platform) {
  return resolveExpoModules(platform).find((expoModule) => expoModule.packageName === 'tip-billing');
}

it('links the Swift tip billing module', () => {
  expect(findTipBillingModule('apple')).toMatchObject({
    pods: [{ podName: 'TipBilling' }],
    modules: [{ class: 'TipBillingModule' }],
  });
});

it('links the Kotlin tip billing module', () => {
  expect(findTipBillingModule('android')).toMatchObject({
    projects: [{ modules: [{ classifier: 'app.roastcast.tipbilling.TipBillingModule' }] }],
  });
});
