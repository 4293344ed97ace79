import type { CanvasKit, GrDirectContext } from 'canvaskit-wasm';

export interface GpuContext {
  contextHandle: number;
  context: GrDirectContext;
}

export function createGpuContext(canvasKit: CanvasKit, canvas: HTMLCanvasElement): GpuContext {
  const contextHandle = canvasKit.GetWebGLContext(canvas);
  const context = canvasKit.MakeWebGLContext(contextHandle);
  if (context === null) throw new Error(`MakeWebGLContext failed (contextHandle ${contextHandle})`);
  return { contextHandle, context };
}
