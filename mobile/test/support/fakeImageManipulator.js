export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** Returns a manipulator context for an image of `size`, whose saved copy is `uri` itself. */
export function createManipulatorContext(uri, size = { width: 4000, height: 3000 }) {
  const image = { ...size, saveAsync: jest.fn(async () => ({ uri })), release: jest.fn() };
  return { image, resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn() };
}

export const ImageManipulator = { manipulate: jest.fn(createManipulatorContext) };
