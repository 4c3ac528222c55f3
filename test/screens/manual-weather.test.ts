import { screen } from '@testing-library/react-native';
import { installFakeTime } from '@test/support/fake-time';
import { relaunchApp, renderApp } from '@test/support/render-app';
import { getHeading, getPhaseBar } from '@test/support/screen-queries';
import { fillFields, goBackWithSystem, pressButton } from '@test/support/user-actions';

installFakeTime();

async function enterWeather(temperature, humidity) {
  await pressButton('Enter manually');
  await fillFields({ 'Air temperature': temperature, 'Air humidity': humidity });
  await pressButton('Save');
}

describe('input', () => {
  it.each(['12,5', '12.5', ' 12.5 '])('reads "%s" as 12.5 °C', async (text) => {
    await renderApp();

    await enterWeather(text, '70');

    expect(screen.getByText('12.5 °C')).toBeVisible();
  });

  it('accepts −2 °C through the sign control', async () => {
    await renderApp();
    await pressButton('Enter manually');
    await fillFields({ 'Air temperature': '2', 'Air humidity': '70' });

    await pressButton('Switch between plus and minus', 'Save');

    expect(screen.getByText('−2 °C')).toBeVisible();
  });

  it('gives 50 °F and 70 % the difficulty and plan of 10 °C', async () => {
    await renderApp({}, { locale: { temperatureUnit: 'F' } });

    await enterWeather('50', '70');
    await pressButton('New roast plan');

    expect(screen.getByRole('img', { name: /^Difficulty 41/ })).toBeVisible();
    expect(getPhaseBar('5:18', '4:05', '1:53')).toBeVisible();
  });

  it('reads a value in °F back as typed after a relaunch', async () => {
    const context = await renderApp({}, { locale: { temperatureUnit: 'F' } });
    await enterWeather('61.3', '70');

    await relaunchApp(context);
    await pressButton('Enter manually');

    expect(screen.getByLabelText('Air temperature')).toHaveDisplayValue('61.3');
  });

  it.each([
    ['', '70', 'Enter a temperature from −20 to 50 °C.'],
    ['51', '70', 'Enter a temperature from −20 to 50 °C.'],
    ['10', '101', 'Enter a humidity from 0 to 100 %.'],
    ['warm', '70', 'Enter a number, such as 12.5.'],
  ])('refuses "%s" °C with "%s" humidity', async (temperature, humidity, message) => {
    await renderApp();

    await enterWeather(temperature, humidity);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('previews the difficulty while typing', async () => {
    await renderApp();
    await pressButton('Enter manually');

    await fillFields({ 'Air temperature': '0', 'Air humidity': '90' });

    expect(screen.getByRole('img', { name: 'Difficulty 82 of 100, Hard' })).toBeVisible();
  });
});

describe('without a location', () => {
  it.each(['permissionDenied', 'permissionBlocked', 'servicesOff'])(
    'links to the system settings after %s',
    async (location) => {
      const { device } = await renderApp({}, { behavior: { location } });

      await pressButton('Refresh weather', 'Open system settings');

      expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
    },
  );

  it('says that no position was found', async () => {
    await renderApp({}, { behavior: { location: 'positionUnavailable' } });

    await pressButton('Refresh weather');

    expect(screen.getByText(/location could not be found/)).toBeVisible();
  });
});

describe('before the first plan', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('New roast plan');
  });

  it('continues to the Plan builder after Save', async () => {
    await fillFields({ 'Air temperature': '10', 'Air humidity': '70' });

    await pressButton('Save');

    expect(getPhaseBar('5:18', '4:05', '1:53')).toBeVisible();
  });

  it('continues to the Plan builder with the local weather', async () => {
    await pressButton('Use my location instead');

    expect(getPhaseBar('5:18', '4:05', '1:53')).toBeVisible();
  });
});

describe('unsaved changes', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Enter manually');
    await fillFields({ 'Air temperature': '12' });
  });

  it('are kept by Keep editing', async () => {
    await pressButton('Back', 'Keep editing');

    expect(screen.getByLabelText('Air temperature')).toHaveDisplayValue('12');
  });

  it('are dropped by Discard changes', async () => {
    await pressButton('Back', 'Discard changes');

    expect(getHeading(/No weather yet/)).toBeVisible();
  });

  it('are asked about on the system back action', async () => {
    await goBackWithSystem();

    expect(getHeading('Discard changes?')).toBeVisible();
  });

  it('are not asked about once undone', async () => {
    await fillFields({ 'Air temperature': '' });

    await pressButton('Back');

    expect(getHeading('Roastcast')).toBeVisible();
  });
});
