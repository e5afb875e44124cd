// A layout adds the table, the props and the vessel to the food. For the food, elevation 0 is the vessel's fill
// level: the top of a plate or a board, or the surface of whatever fills a deeper vessel.
import { rotatePoint } from './math/geometry';
import { createCircle, type Outline } from './math/outline';
import { arrangeRing, placeItem } from './placement';
import type { Layer, Scene } from './scene';
import { CLOTHS } from './tableware/cloths';
import { GLAZES } from './tableware/glazes';
import { PROPS } from './tableware/props';
import { TABLES } from './tableware/tables';
import {
  BOARD_THICKNESS,
  BOARDS,
  confineLayers,
  createVesselLayers,
  defineHandle,
  FLOOR_THICKNESS,
  type HandleKind,
  type VesselForm,
} from './tableware/vessels';

const CORNERS = ['bottomRight', 'bottomLeft', 'topLeft', 'topRight'] as const;

type Corner = (typeof CORNERS)[number];

/** Each corner can hold a prop. */
interface LayoutOptions extends Partial<Record<Corner, keyof typeof PROPS>> {
  table: keyof typeof TABLES;
  cloth?: readonly [name: keyof typeof CLOTHS, corner: Corner];
  /** Rotates the vessel together with the food. */
  rotation?: number;
  food: readonly Layer[];
}

interface VesselLayoutOptions extends LayoutOptions {
  glaze: keyof typeof GLAZES;
}

const CLOTH_DISTANCE = 310;
const CLOTH_HEIGHT = 14;
const PROP_DISTANCE = 565;
const OVAL_PLATE_OUTLINE: Outline = { radiusX: 500, radiusY: 350, cornerRadius: 350 };
const BAKING_DISH_OUTLINES = {
  rectangle: { radiusX: 450, radiusY: 355, cornerRadius: 95 },
  oval: { radiusX: 480, radiusY: 360, cornerRadius: 360 },
  round: createCircle(445),
};

const getCornerAngle = (corner: Corner): number => 45 + 90 * CORNERS.indexOf(corner);

function placeCloth([name, corner]: NonNullable<LayoutOptions['cloth']>): Layer {
  const angle = getCornerAngle(corner);
  const [x, y] = rotatePoint([CLOTH_DISTANCE, 0], angle);
  return placeItem(CLOTHS[name], { x, y, rotation: angle + 62, elevation: 1 });
}

function placeProps(options: LayoutOptions): Layer[] {
  return CORNERS.flatMap((corner) => {
    const name = options[corner];
    const angle = getCornerAngle(corner);
    const [x, y] = rotatePoint([PROP_DISTANCE, 0], angle);
    return name ? [placeItem(PROPS[name], { x, y, rotation: angle + 90 })] : [];
  });
}

/** `fillHeight` is the height of the dish's elevation 0 above its base. */
function createScene(options: LayoutOptions, dishLayers: readonly Layer[], fillHeight: number): Scene {
  const { table, cloth, rotation = 0 } = options;
  return [
    placeItem(TABLES[table], { elevation: 0 }),
    ...(cloth ? [placeCloth(cloth)] : []),
    ...placeProps(options),
    placeItem({ layers: dishLayers }, { rotation, elevation: CLOTH_HEIGHT + fillHeight }),
  ];
}

function createVesselScene(options: VesselLayoutOptions, form: VesselForm, handle?: HandleKind): Scene {
  const glaze = GLAZES[options.glaze];
  const layers = createVesselLayers(form, glaze, options.food);
  if (handle) {
    const { radiusX, radiusY } = form.outline;
    // On a round vessel the handles point at the corners, where the image has room for them.
    const ring = { count: handle === 'long' ? 1 : 2, radius: radiusX - 8, startAngle: radiusX === radiusY ? -42 : 0 };
    layers.unshift(arrangeRing(defineHandle(handle, glaze), { ...ring, elevation: form.depth - form.fillLevel - 22 }));
  }
  return createScene(options, layers, form.fillLevel + FLOOR_THICKNESS);
}

/** For soup. The food has a radius of 340, and the floor is at -70. */
export function createBowlScene(options: VesselLayoutOptions): Scene {
  return createVesselScene(options, {
    outline: createCircle(445),
    depth: 100,
    rimWidth: 74,
    wallWidth: 70,
    fillLevel: 70,
  });
}

/** For salad, stew, pasta and rice. The food has a radius of 335, and the floor is at -22. */
export function createDeepPlateScene(options: VesselLayoutOptions): Scene {
  return createVesselScene(options, {
    outline: createCircle(458),
    depth: 46,
    rimWidth: 80,
    wallWidth: 80,
    fillLevel: 22,
  });
}

/** The floor is at 0. The food has a radius of 370, or of 420 by 270 on an oval. */
export function createPlateScene(options: VesselLayoutOptions & { shape?: 'oval' }): Scene {
  const outline = options.shape === 'oval' ? OVAL_PLATE_OUTLINE : createCircle(462);
  return createVesselScene(options, { outline, depth: 26, rimWidth: 58, wallWidth: 48, fillLevel: 0 });
}

/** The floor is at -34. The food reaches to 60 units inside the outlines in BAKING_DISH_OUTLINES. */
export function createBakingDishScene(
  options: VesselLayoutOptions & { shape: keyof typeof BAKING_DISH_OUTLINES },
): Scene {
  const form = { outline: BAKING_DISH_OUTLINES[options.shape], depth: 64, rimWidth: 40, wallWidth: 36, fillLevel: 34 };
  return createVesselScene(options, form, options.shape === 'round' ? undefined : 'lug');
}

/** The food has a radius of 345, and the floor is at -80. Handles occupy the top right and bottom left corners. */
export function createPotScene(options: VesselLayoutOptions): Scene {
  const form = { outline: createCircle(430), depth: 130, rimWidth: 66, wallWidth: 36, fillLevel: 80 };
  return createVesselScene(options, form, 'lug');
}

/** The food has a radius of 400, and the floor is at -14. Handles point at the top right, loops also at the bottom left. */
export function createPanScene(options: VesselLayoutOptions & { handle: 'long' | 'loop' }): Scene {
  const form = { outline: createCircle(442), depth: 44, rimWidth: 14, wallWidth: 28, fillLevel: 14 };
  return createVesselScene(options, form, options.handle);
}

/** The top is at 0. Round boards have a radius of 455; the others measure 920 by 700. */
export function createBoardScene(options: LayoutOptions & { board: keyof typeof BOARDS }): Scene {
  const { board, food } = options;
  const isRound = board === 'peel' || board === 'round';
  const interior = isRound ? createCircle(440) : { radiusX: 445, radiusY: 335, cornerRadius: 20 };
  const boardLayer = placeItem(BOARDS[board], { rotation: isRound ? 45 : 0, elevation: -BOARD_THICKNESS });
  return createScene(options, [boardLayer, confineLayers(interior, food)], BOARD_THICKNESS);
}
