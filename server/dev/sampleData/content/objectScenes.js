import {
  COLORS,
  drawCircle,
  drawGroup,
  drawLaptop,
  drawLine,
  drawPath,
  drawRect,
  drawRepeated,
  drawSpruce,
} from './shapes.js';

const { ink, paper, cream, metal, slate, spruce, deepSpruce, meadow } = COLORS;
const { copper, cardboard, sun, lamp, sea, navy, brick } = COLORS;

/** Stands `shapes`, drawn around (0, 0) as their base, on a table in front of a sunburst. */
function buildShowcase(background, tableColor, ...shapes) {
  const rays = drawRepeated(12, (index) =>
    drawGroup({ angle: index * 30 }, drawPath('M0 0l700-90v180z', paper)),
  );
  return {
    background,
    shapes: [
      drawGroup({ x: 480, y: 290, opacity: 0.16 }, rays),
      drawRect(0, 440, 960, 100, tableColor),
      drawGroup({ opacity: 0.18 }, drawRect(250, 452, 460, 28, ink, 14)),
      drawGroup({ x: 480, y: 466 }, ...shapes),
    ],
  };
}

function drawSpeaker(x) {
  const rings = [
    [76, ink],
    [62, slate],
    [40, ink],
    [18, copper],
  ];
  return rings.map(([radius, color]) => drawCircle(x, -100, radius, color)).join('');
}

function drawFloppyDisk(x, angle, color) {
  return drawGroup(
    { x, y: -150, angle },
    drawPath('M-120-125h215l25 25v225h-240z', color),
    drawRect(-62, -125, 130, 84, metal, 4),
    drawRect(24, -112, 26, 58, color, 3),
    drawRect(-92, -14, 184, 139, cream, 6),
    drawLine('M-68 24h136M-68 56h136M-68 88h80', sun, 7),
  );
}

export const OBJECT_SCENES = {
  boombox: buildShowcase(
    '#F2A65A',
    '#9A4517',
    drawLine('M-170-250v-56h340v56M200-250l70-150', ink, 13),
    drawRepeated(5, (index) => drawRect(-92 + index * 38, -272, 30, 24, index ? ink : brick, 4)),
    drawRect(-260, -254, 520, 254, metal, 24),
    drawRect(-230, -234, 460, 38, ink, 8),
    drawRepeated(20, (index) =>
      drawLine(`M${-208 + index * 22}-222v14`, index === 13 ? brick : lamp, 4),
    ),
    drawSpeaker(-162),
    drawSpeaker(162),
    drawRect(-70, -166, 140, 96, ink, 10),
    drawRect(-56, -150, 112, 62, cream, 6),
    drawLine('M-26-118h52', copper, 26),
    drawCircle(-26, -118, 8, paper),
    drawCircle(26, -118, 8, paper),
    drawRepeated(3, (index) => drawCircle(-42 + index * 42, -36, 12, slate)),
  ),
  computer: buildShowcase(
    '#3FB79A',
    deepSpruce,
    drawRect(-160, -384, 320, 250, '#F0E2C6', 24),
    drawRect(-132, -358, 264, 192, ink, 26),
    drawLine('M-98-322l16 12-16 12M-64-310h110M-98-272h150M-98-242h80', '#4ADEA5', 8),
    drawRect(-102, -218, 20, 26, '#4ADEA5'),
    drawRect(-80, -136, 160, 18, '#C9B893'),
    drawRect(-200, -122, 400, 74, '#F0E2C6', 10),
    drawRect(50, -98, 120, 14, ink, 5),
    drawCircle(-164, -88, 8, brick),
    drawPath('M-206-56h412l30 60h-472z', '#DCCBA6'),
    drawRepeated(24, (index) =>
      drawRect(-190 + (index % 12) * 32, -46 + Math.floor(index / 12) * 22, 26, 16, '#6B5138', 3),
    ),
  ),
  handheld: buildShowcase(
    '#9C85E0',
    '#42307E',
    drawGroup(
      { angle: -7 },
      drawRect(-124, -396, 248, 390, cream, 26),
      drawRect(-100, -370, 200, 170, slate, 14),
      drawRect(-76, -352, 152, 134, '#B9D27C', 4),
      drawPath(
        'M-76-218v-44h22v22h44v-22h22v22h20v-44h22v22h22v44zM-22-336h66v22H22v22H0v-22h-22z',
        '#33552B',
      ),
      drawPath('M-72-164h28v26h26v28h-26v26h-28v-26h-26v-28h26z', ink),
      drawCircle(36, -110, 20, brick),
      drawCircle(82, -136, 20, brick),
      drawLine('M-40-46l24-10M6-46l24-10', slate, 10),
    ),
  ),
  telephone: buildShowcase(
    sea,
    navy,
    drawLine('M-196-220q-80 20-50 50t-10 50 10 50 90 30', '#8F2E1D', 10),
    drawRect(-70, -276, 140, 50, ink, 8),
    drawPath(
      'M-104-240h208q20 0 28 22l54 180q8 38-28 38h-316q-36 0-28-38l54-180q8-22 28-22z',
      '#D9482F',
    ),
    drawPath(
      'M-224-236q-6-104 224-104t224 104q0 14-16 14h-76q-16 0-16-16v-40h-232v40q0 16-16 16h-76q-16 0-16-14z',
      brick,
    ),
    drawCircle(0, -120, 92, cream),
    drawRepeated(10, (index) =>
      drawGroup({ y: -120, angle: 80 + index * 30 }, drawCircle(66, 0, 14, ink)),
    ),
    drawCircle(0, -120, 34, sun),
  ),
  camera: buildShowcase(
    '#F4A6A0',
    '#8F3B4A',
    drawRect(-180, -350, 360, 270, cream, 30),
    drawRect(-200, -112, 400, 112, ink, 18),
    ...[brick, '#E27B2B', lamp, spruce, navy].map((color, index) =>
      drawRect(-35 + index * 14, -180, 14, 68, color),
    ),
    drawCircle(0, -238, 82, ink),
    drawCircle(0, -238, 56, slate),
    drawCircle(0, -238, 38, navy),
    drawCircle(-14, -252, 11, paper),
    drawRect(98, -322, 58, 58, ink, 12),
    drawCircle(-128, -176, 22, brick),
    drawRect(-96, -66, 192, 120, paper, 4),
    drawRect(-82, -66, 164, 86, sea),
    drawSpruce(0, 18, 72),
  ),
  floppyDisks: buildShowcase(
    lamp,
    '#B9772F',
    drawFloppyDisk(-170, -14, navy),
    drawFloppyDisk(170, 14, brick),
    drawGroup({ y: 22 }, drawFloppyDisk(0, 0, ink)),
  ),
  hardDrive: buildShowcase(
    '#2F76B8',
    '#16304F',
    drawRect(-210, -370, 280, 370, ink, 22),
    drawCircle(-70, -226, 118, metal),
    drawLine('M-160-226a90 90 0 0 1 90-90', paper, 10),
    drawCircle(-70, -226, 30, slate),
    drawLine('M-160-58l74-104', sun, 18),
    drawCircle(-160, -58, 26, copper),
    drawPath('M120-290l120 40v96q0 110-120 160Q0-44 0-154v-96z', '#4ADEA5'),
    drawLine('M68-146l38 38 68-78', deepSpruce, 22),
  ),
  workbench: {
    background: '#F3DDBF',
    shapes: [
      drawRepeated(240, (index) =>
        drawCircle(20 + (index % 24) * 40, 24 + Math.floor(index / 24) * 40, 3.5, '#D6B88E'),
      ),
      ...[brick, navy, spruce].flatMap((color, index) => [
        drawLine(`M${180 + index * 42} 130v${110 - index * 18}`, slate, 7),
        drawLine(`M${180 + index * 42} 84v56`, color, 22),
      ]),
      drawGroup({ opacity: 0.55 }, drawPath('M610 150l70 40-20 240H270z', cream)),
      drawLine('M810 424l30-170-160-130', ink, 12),
      drawPath('M596 140q50-70 100-36t-6 96z', copper),
      drawRect(760, 412, 110, 20, ink, 10),
      drawRect(0, 428, 960, 112, '#8A5230'),
      drawRect(0, 428, 960, 30, cardboard),
      drawLaptop(480, 430, 2),
      drawRepeated(4, (index) =>
        drawRect(
          100 + (index % 2) * 12,
          406 - index * 24,
          160,
          20,
          [slate, ink, meadow, navy][index],
          7,
        ),
      ),
    ],
  },
};
