// Each function returns a changed copy of a part factory.
import type { Cut, Material, PartFactory, Stain } from '../../scene';
import * as svg from '../../svg';
import { applyOverlay } from './shapes';

export function overrideMaterial(createPart: PartFactory, material: Partial<Material>): PartFactory {
  return (random) => {
    const part = createPart(random);
    return { ...part, material: { ...part.material, ...material } };
  };
}

export function addCut(createPart: PartFactory, isCutAway: Cut): PartFactory {
  return (random) => ({ ...createPart(random), isCutAway });
}

/** Adds patches of sauce, char, spice or sugar. */
export function addStains(createPart: PartFactory, ...stains: Stain[]): PartFactory {
  return (random) => {
    const part = createPart(random);
    return { ...part, material: { ...part.material, stains: [...(part.material.stains ?? []), ...stains] } };
  };
}

/** Makes a part glossy and tints its outline and patches of its surface with `color`. */
export function addSauceCoat(createPart: PartFactory, color: string, opacity = 0.55): PartFactory {
  return overrideMaterial(addStains(createPart, [color, 34, 0.15, opacity]), {
    gloss: 1,
    roughness: 0.15,
    edge: [color, 10, opacity],
  });
}

export function addGrillMarks(createPart: PartFactory, spacing = 56, color = '#240d04'): PartFactory {
  return (random) => {
    const part = createPart(random);
    const [length, width] = part.size;
    const skewX = width * 0.38;
    const startX = -length / 2 - skewX + random(0, spacing);
    const marks = svg.repeatMarkup(Math.ceil((length + skewX) / spacing), (index) =>
      svg.strokePath(
        `M${startX + index * spacing} ${-width / 2}l${skewX} ${width}`,
        color,
        spacing * random(0.19, 0.27),
        0.9,
      ),
    );
    return {
      ...applyOverlay(part, svg.blurMarkup(spacing / 8, marks) + svg.blurMarkup(2, marks)),
      relief: (part.relief ?? '') + marks,
      material: { reliefDepth: 2, reliefBlur: 2, ...part.material },
    };
  };
}
