import { convertToRadians, getPolarPoint, ORIGIN } from '../../math/geometry';
import type { Random } from '../../math/random';
import type { Part } from '../../scene';
import * as svg from '../../svg';
import { defineRing } from '../generic/pieces';
import { CRUSTS, WET_MATERIAL } from '../generic/surfaces';

/** A peeled, curled shrimp with its tail on. */
function createShrimp(random: Random): Part {
  const curlRadius = 44;
  const endAngle = random(195, 215);
  const body = svg.repeatMarkup(40, (_, ratio) =>
    svg.drawCircle(getPolarPoint(curlRadius, convertToRadians(ratio * endAngle)), 27 - 17 * ratio ** 1.8, '#fdd9bc'),
  );
  const joints = svg.repeatMarkup(7, (_, ratio) =>
    svg.transformMarkup(svg.strokePath('M20 0Q46 12 74 0', '#e8501e', 6), ORIGIN, ratio * endAngle),
  );
  const back = svg.blurMarkup(6, svg.strokePath(svg.buildEllipse(curlRadius + 20), '#f7773a', 26));
  const tailFan = svg.mirrorMarkup(svg.fillPath('M-6 -3Q24 -2 48 10Q40 26 28 22Q8 14 -6 6Z', '#e2441a'));
  const tail = svg.transformMarkup(tailFan, getPolarPoint(curlRadius, convertToRadians(endAngle - 4)), endAngle + 92);
  return {
    size: [150, 160],
    markup: tail + svg.overlayMarkup(body, back + svg.blurMarkup(1.8, joints)),
    relief: joints,
    material: {
      ...WET_MATERIAL,
      thickness: 20,
      bevel: 22,
      reliefDepth: -3,
      reliefBlur: 1.5,
      warp: [1.5, 30],
      bumps: [[0.4, 8]],
    },
    getHeight: () => 4,
  };
}

/** A mussel in its open shell. */
function createMussel(random: Random): Part {
  const shell = 'M-76 4C-50 -22 0 -44 44 -36C88 -26 88 30 40 35C0 38 -50 24 -76 4Z';
  const flesh = svg.buildBlob(random, 40, 21, 0.12);
  const lid = svg.transformMarkup(svg.fillGradient(shell, [0.3, '#343a50'], [1, '#14141c']), [-6, -24], -20);
  const lining = svg.fillGradient(shell, [0.5, '#c5ccd6'], [1, '#46526e']) + svg.strokePath(shell, '#14141c', 8);
  const meat =
    svg.strokePath(flesh, '#6a3210', 4) +
    svg.fillGradient(flesh, [0, '#fbb45a'], [1, '#ee7e20']) +
    svg.strokePath('M-26 2Q0 -7 30 2', '#b8541a', 2.5);
  return {
    size: [170, 144],
    markup: lid + lining + svg.transformMarkup(meat, [18, 0], -5),
    relief:
      svg.fillPath(shell, '#222') +
      svg.strokePath(shell, '#ccc', 7) +
      svg.transformMarkup(svg.fillGradient(flesh, [0.3, '#fff'], [1, '#777']), [18, 0], -5),
    material: {
      ...WET_MATERIAL,
      translucency: 0.2,
      thickness: 14,
      bevel: 12,
      reliefDepth: 8,
      reliefBlur: 2,
      bumps: [[0.4, 9]],
    },
    getHeight: () => 10,
  };
}

function createSquidRing(random: Random): Part {
  const { color, ...batter } = { ...CRUSTS.breading, color: '#f0bc58' };
  return {
    size: [180, 160],
    markup: svg.strokePath(svg.buildBlob(random, 64, random(48, 58), 0.09), color, 33),
    material: {
      ...batter,
      thickness: 19,
      bevel: 16,
      warp: [2, 14],
      crest: ['#c0741c', 3, 0.8],
      edge: ['#c47820', 7, 0.7],
    },
  };
}

export const SHELLFISH = {
  shrimp: createShrimp,
  mussel: createMussel,
};

export const SQUID = {
  ring: defineRing(34, 18, '#ecc8bc', '#fdf6ea'),
  friedRing: createSquidRing,
};
