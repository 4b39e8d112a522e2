import type { Pose } from '../../../src/domain/photos/progressPhoto';

const WIDTH = 600;
const HEIGHT = 800;
const WALL_COLORS = ['#d9cfc1', '#c5d3d6', '#d6c8cf', '#cdd5c3'];
const SKIN_COLOR = '#c48d6b';

export interface SampleFigure {
  pose: Pose;
  /** From 0, the narrowest waist, to 1, the widest. */
  girth: number;
  /** Selects the color of the wall. */
  sceneIndex: number;
}

function drawRoom(context: CanvasRenderingContext2D, sceneIndex: number): void {
  const light = context.createLinearGradient(0, 0, WIDTH, HEIGHT);
  light.addColorStop(0, '#f6f1ea');
  light.addColorStop(1, WALL_COLORS[sceneIndex % WALL_COLORS.length] ?? '#ffffff');
  context.fillStyle = light;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = '#ffffff';
  context.fillRect(0, 676, WIDTH, 18);
  context.fillStyle = '#b08d69';
  context.fillRect(0, 694, WIDTH, HEIGHT);
}

function drawFigure(context: CanvasRenderingContext2D, { pose, girth }: SampleFigure): void {
  const fillPath = (color: string, path: string): void => {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  };
  const strokePath = (color: string, width: number, path: string): void => {
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke(new Path2D(path));
  };
  const isSide = pose === 'side';
  const shoulder = isSide ? 42 : 76;
  const waist = (isSide ? 44 : 58) + 34 * girth;
  const hip = (isSide ? 44 : 66) + 14 * girth;
  const back = isSide ? 44 : waist;

  context.translate(WIDTH / 2, 0);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  fillPath('#00000026', 'M-120 748a120 16 0 1 0 240 0a120 16 0 1 0-240 0');
  for (const x of isSide ? [-4] : [-hip / 2, hip / 2]) {
    strokePath(SKIN_COLOR, 38 + 8 * girth, `M${x} 540L${x * 1.1} 724`);
    strokePath('#2c3344', isSide ? hip * 1.7 : hip, `M${x} 440L${x * 1.05} 520`);
    strokePath('#f4f4f6', 28, `M${x * 1.1 - 10} 736h${isSide ? 44 : 20}`);
  }
  strokePath(SKIN_COLOR, 36, 'M0 150V200');
  fillPath(
    '#4f7f8a',
    `M0 190L${shoulder - 14} 198Q${shoulder} 204 ${shoulder} 250Q${waist * 1.2} 380 ${hip} 440` +
      `H${-hip}Q${-back * 1.2} 380 ${-shoulder} 250Q${-shoulder} 204 ${14 - shoulder} 198Z`,
  );
  for (const side of isSide ? [0] : [-1, 1]) {
    const elbow = side * (96 + 18 * girth);
    strokePath(SKIN_COLOR, 30 + 6 * girth, `M${side * 80} 230L${elbow} 336L${elbow * 1.04} 442`);
    strokePath('#44707a', 42 + 6 * girth, `M${side * 72} 222L${side * (86 + 8 * girth)} 270`);
  }
  fillPath('#3a2a22', 'M-44 112a44 50 0 1 0 88 0a44 50 0 1 0-88 0');
  if (pose !== 'back')
    fillPath(SKIN_COLOR, `M${isSide ? -24 : -37} 128a37 43 0 1 0 74 0a37 40 0 1 0-74 0`);
}

/** Draws a standing figure in a room, and returns it as a base64 JPEG. */
export function drawSamplePhoto(figure: SampleFigure): string {
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH;
  canvas.height = HEIGHT;
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('The canvas has no 2d context');
  drawRoom(context, figure.sceneIndex);
  drawFigure(context, figure);
  return canvas.toDataURL('image/jpeg', 0.85).replace(/^.*?,/, '');
}
