import Constants from 'expo-constants';
import { act, fireEvent, render, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import MapView, { Marker, Polygon, WMSTile } from 'react-native-maps';

import { RadarMap } from '@/components/radar/RadarMap';
import { ThemeProvider } from '@/components/ui/theme';
import { HOUR, MINUTE } from '@/core/time/durations';
import { aPlace } from '@/dev/samples';
import { withApp } from '@/test/support/openApp';
import { phone } from '@/test/support/phone';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'fairbell', extra: {} };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

function giveKeyTo(platform: string) {
  Constants.expoConfig!.extra = { hasMapsKey: { [platform]: true } };
}
beforeEach(() => giveKeyTo(Platform.OS));

const layers = () => screen.UNSAFE_queryAllByType(WMSTile);
const shownTemplates = () =>
  layers().flatMap(({ props }) => (props.opacity > 0 ? [props.urlTemplate] : []));

describe('on the Radar tab', () => {
  const app = withApp();

  test('Google’s map opens on the place, with its region’s newest tiles and its warning', async () => {
    const anchorage = { latitude: 61.2, longitude: -149.9 };
    const place = aPlace({ name: 'Anchorage', lat: 61.2, lon: -149.9 });
    app.stack.weather.issueWarning(place);
    await app.open('/radar', { places: [place] });
    await screen.findByText('6:18 AM AKDT');
    await screen.findByText('Tornado Warning');

    const map = screen.UNSAFE_getByType(MapView);
    expect(map.props).toMatchObject({ provider: 'google', initialRegion: anchorage });
    expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual(anchorage);
    expect(screen.UNSAFE_getByType(Polygon).props.coordinates[0]).toEqual({
      latitude: expect.closeTo(61.1),
      longitude: expect.closeTo(-150.12),
    });
    expect(layers().map(({ props }) => props.tileSize)).toEqual([256, 256, 256]);
    const newest = new Date(app.stack.radar.times().at(-1)!).toISOString();
    expect(shownTemplates()).toEqual([
      `${app.stack.url}/radar-service/alaska/ows?service=WMS&version=1.3.0&request=GetMap` +
        '&layers=alaska_bref_qcd&styles=&crs=EPSG:3857&bbox={minX},{minY},{maxX},{maxY}' +
        `&width=256&height=256&format=image/png&transparent=true&time=${newest}`,
    ]);

    const moves = jest.spyOn(map.instance, 'animateToRegion');
    const zooms = jest.spyOn(map.instance, 'animateCamera');
    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
    fireEvent.press(screen.getByRole('button', { name: 'Recenter the map' }));
    expect(moves).toHaveBeenCalledWith(map.props.initialRegion);
    await waitFor(() => expect(zooms).toHaveBeenCalledWith({ zoom: 8 }));
  });

  test('a screen reader steps through frames, and no layer is ever given a second template', async () => {
    const templates = new Map<object, string>();
    function noteLayers() {
      for (const layer of layers()) {
        expect(templates.get(layer) ?? layer.props.urlTemplate).toBe(layer.props.urlTemplate);
        templates.set(layer, layer.props.urlTemplate);
      }
    }
    await app.open('/radar', {});
    await screen.findByText('8:18 AM');
    noteLayers();

    const slider = screen.getByRole('adjustable', { name: 'Radar time' });
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(slider).toHaveAccessibilityValue({ text: /^8:08 AM, 1\d min ago$/ });
    expect(shownTemplates()).toEqual([expect.stringContaining('time=2027-04-15T14:08')]);
    noteLayers();
    expect(templates.size).toBe(4);

    fireEvent.press(screen.getByRole('button', { name: /^Radar source/ }));
    fireEvent.press(screen.getByRole('radio', { name: /Echo tops/ }));
    await waitFor(() => expect(shownTemplates()).toEqual([expect.stringContaining('neet_v18')]));
    noteLayers();
    expect(templates.size).toBe(7);
  });

  test('coming back hours later stops the loop and never shows the old frames', async () => {
    await app.open('/radar', {});
    await screen.findByText('8:18 AM');
    fireEvent.press(screen.getByRole('button', { name: 'Play' }));

    act(() => phone.appStateListeners.forEach((listener) => listener('background')));
    app.skip(3 * HOUR);
    act(() => phone.returnToApp());

    expect(layers()).toHaveLength(0);
    expect(await screen.findByText('11:18 AM')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('without this platform’s Maps key, no map is made', async () => {
    giveKeyTo(Platform.OS === 'ios' ? 'android' : 'ios');
    const made = jest.spyOn(MapView.prototype, 'render');
    await app.open('/radar', {});

    expect(await screen.findByText('Radar unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(made).not.toHaveBeenCalled();
  });
});

describe('the map alone', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['fails if it never gets ready', false, [['mapDown']]],
    ['does not fail once it is ready', true, []],
  ])('%s', (_name, getsReady, failures) => {
    const onFailure = jest.fn();
    const scene = { place: aPlace(), hazards: [], templates: [], shown: undefined };
    render(
      <ThemeProvider choice="dark" accent="amber">
        <RadarMap {...scene} ref={null} onBusy={jest.fn()} onFailure={onFailure} />
      </ThemeProvider>,
    );

    if (getsReady) fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
    act(() => jest.advanceTimersByTime(MINUTE));

    expect(onFailure.mock.calls).toEqual(failures);
  });
});
