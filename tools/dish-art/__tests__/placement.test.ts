import { createCircle } from '../math/outline';
import { CARROT } from '../parts/vegetables/roots';
import { placeItem, scatterItems } from '../placement';

const context = { seed: 'test', interior: createCircle(100) };

describe('scatterItems', () => {
  it('stays within the margin of the interior when radius is omitted', () => {
    const placedParts = scatterItems(CARROT.dice, { count: 50, margin: 30 })(context);

    const distances = placedParts.map(({ placement: { x = 0, y = 0 } }) => Math.hypot(x, y));

    expect(Math.max(...distances)).toBeLessThanOrEqual(70);
  });

  it('rejects a margin that leaves no area', () => {
    expect(() => scatterItems(CARROT.dice, { count: 1, margin: 100 })(context)).toThrow('received 100');
  });
});

describe('placeItem', () => {
  it('applies the placement of an assembly to its parts', () => {
    const assembly = { layers: [placeItem(CARROT.dice, { x: 10, elevation: 5 })] };

    const [placedPart] = placeItem(assembly, { x: 100, rotation: 90, scale: 2, elevation: 30 })(context);

    expect(placedPart?.placement).toMatchObject({ x: 100, y: 20, rotation: 90, scale: 2, elevation: 40 });
  });
});
