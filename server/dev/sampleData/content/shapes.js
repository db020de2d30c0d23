// SVG fragments for the sample cover art. A shape stands on (x, y) in a 960 × 540 scene.
export const COLORS = {
  ink: '#10231C',
  paper: '#FFFFFF',
  cream: '#FFF6E8',
  metal: '#DFE7E3',
  slate: '#52665E',
  spruce: '#047857',
  deepSpruce: '#065F46',
  grass: '#10A06F',
  meadow: '#A7E3C7',
  copper: '#C2622D',
  cardboard: '#E39A68',
  sun: '#F4B183',
  lamp: '#F8D27A',
  sea: '#8CC4EA',
  navy: '#1D5A96',
  brick: '#B8452F',
};
const { ink, paper, metal, spruce, copper, cardboard, lamp, cream } = COLORS;

export function drawRect(x, y, width, height, fill, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x, y, radius, fill) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawPath(path, fill) {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawLine(path, color, width) {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawGroup({ x = 0, y = 0, scale = 1, angle = 0, opacity = 1 }, ...shapes) {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})" opacity="${opacity}">${shapes.join('')}</g>`;
}

export function drawRepeated(count, drawShape) {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function drawSpruce(x, y, height, color = spruce) {
  const outline = 'M0-100l17 29h-8l18 29h-9l18 30H3V0h-6v-12h-33l18-30h-9l18-29h-8z';
  const shapes = [drawPath(outline, color), drawLine(outline, color, 4)];
  return drawGroup({ x, y, scale: height / 100 }, ...shapes);
}

export function drawMaple(x, y, scale, color) {
  return drawGroup(
    { x, y, scale },
    drawCircle(0, -104, 42, color),
    drawCircle(-30, -70, 32, color),
    drawCircle(30, -70, 32, color),
    drawLine('M0 0v-92M0-44l-22-22M0-60l18-18', '#5B3420', 6),
  );
}

export function drawCloud(x, y) {
  return drawLine(`M${x} ${y}h96M${x + 38} ${y - 22}h84`, paper, 24);
}

export function drawWaves(y, color) {
  return drawRepeated(7, (index) =>
    drawLine(`M${30 + index * 140} ${y + (index % 3) * 26}q14-12 28 0t28 0`, color, 5),
  );
}

export function drawLighthouse(x, y, scale) {
  return drawGroup(
    { x, y, scale },
    drawPath('M-16 0l6-72h20l6 72z', paper),
    drawPath('M-14.7-16l1.3-15h26.8l1.3 15zM-12.2-46l1.2-14h22l1.2 14z', copper),
    drawRect(-7, -88, 14, 14, lamp),
    drawRect(-14, -76, 28, 5, ink, 2),
    drawPath('M-11-87L0-100l11 13z', copper),
  );
}

export function drawLaptop(x, y, scale, screenColor = spruce) {
  return drawGroup(
    { x, y, scale },
    drawRect(-69, -110, 138, 97, ink, 9),
    drawRect(-62, -103, 124, 82, screenColor, 4),
    drawSpruce(0, -36, 52, paper),
    drawPath('M-85-14h170v5a9 9 0 0 1-9 9H-76a9 9 0 0 1-9-9z', metal),
  );
}

export function drawBox(x, y, scale) {
  return drawGroup(
    { x, y, scale },
    drawRect(-40, -62, 80, 62, cardboard, 4),
    drawRect(-7, -62, 14, 24, cream),
    drawLine('M-28-14h20', copper, 5),
  );
}

export function drawWheel(x, y, radius) {
  return drawCircle(x, y, radius, ink) + drawCircle(x, y, radius * 0.42, metal);
}

/** Spreads `count` dots evenly but irregularly, using a low-discrepancy sequence. */
export function drawSpecks(count, height, radius, color) {
  return drawRepeated(count, (index) =>
    drawCircle(
      ((index * 0.7549) % 1) * 960,
      12 + ((index * 0.5698) % 1) * height,
      radius * (0.6 + (index % 3) * 0.3),
      color,
    ),
  );
}
