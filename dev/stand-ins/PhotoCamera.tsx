import type { LocalFile, PhotoCameraProps } from '@/adapters/types';
import { colors } from '@/constants';
import { type CSSProperties, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { createLocalFile } from './files';

const PHOTO_SIZE = 800;
const PAW_PADS = [
  { x: 400, y: 480, radiusX: 105, radiusY: 85, rotation: 0 },
  { x: 255, y: 375, radiusX: 42, radiusY: 56, rotation: -0.45 },
  { x: 345, y: 295, radiusX: 44, radiusY: 62, rotation: -0.15 },
  { x: 455, y: 295, radiusX: 44, radiusY: 62, rotation: 0.15 },
  { x: 545, y: 375, radiusX: 42, radiusY: 56, rotation: 0.45 },
];

/** Shows a drawn paw print and returns it as the photo. */
export function PhotoCamera({ ref, onReady }: PhotoCameraProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    const context = canvas.current?.getContext('2d');
    if (!context) return;
    drawPawPrint(context);
    reportReady();
  }, []);
  useImperativeHandle(ref, () => ({ takePhoto: () => captureCanvas(canvas.current) }));

  return <canvas height={PHOTO_SIZE} ref={canvas} style={canvasStyle} width={PHOTO_SIZE} />;
}

function drawPawPrint(context: CanvasRenderingContext2D): void {
  context.fillStyle = colors.highlight;
  context.fillRect(0, 0, PHOTO_SIZE, PHOTO_SIZE);
  context.fillStyle = colors.primary;
  for (const { x, y, radiusX, radiusY, rotation } of PAW_PADS) {
    context.beginPath();
    context.ellipse(x, y, radiusX, radiusY, rotation, 0, 2 * Math.PI);
    context.fill();
  }
}

async function captureCanvas(canvas: HTMLCanvasElement | null): Promise<LocalFile> {
  if (!canvas) throw new Error('takePhoto was called while the camera was not mounted.');
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg'));
  if (!blob) throw new Error('canvas.toBlob returned null for image/jpeg.');
  return createLocalFile(new File([blob], 'photo.jpg', { type: blob.type }));
}

const canvasStyle: CSSProperties = {
  height: '100%',
  objectFit: 'cover',
  position: 'absolute',
  width: '100%',
};
