import { readFrameTimes } from './capabilities';

const listing = (layers: string) =>
  `<WMS_Capabilities><Capability><Layer><Title/>${layers}</Layer></Capability></WMS_Capabilities>`;

test('each layer has its own times, and what is not a time is left out', () => {
  const xml = listing(`
    <Layer><Name>a</Name>
      <Dimension name="elevation">1,2</Dimension>
      <Dimension name="time">2027-04-15T12:00:10.000Z, soon, 2027-04-15T12:02:00.000Z</Dimension>
      <Style><Name>style</Name></Style>
    </Layer>
    <Layer><Name>b</Name><Dimension name="time"/></Layer>
    <Layer><Name>c</Name></Layer>`);
  expect(readFrameTimes(xml)).toEqual({
    a: [Date.UTC(2027, 3, 15, 12, 0, 10), Date.UTC(2027, 3, 15, 12, 2)],
    b: [],
    c: [],
  });
});

test('an error page is not an empty list', () => {
  expect(() => readFrameTimes('<html><h1>Service Unavailable</h1></html>')).toThrow();
});
