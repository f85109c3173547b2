export interface CapturedImage {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoTransfer {
  photoId: string;
  url: string;
  headers: Record<string, string>;
}

export interface Photos {
  /** Opens the system camera. Resolves with `null` when the user cancels. Needs `camera`'s permission. */
  takePhoto: () => Promise<CapturedImage | null>;
  /** Opens the system gallery picker, which needs no permission. */
  pickPhoto: () => Promise<CapturedImage | null>;
  /** Returns a JPEG in the cache directory whose longer side is at most `maxSidePixels`. */
  compressPhoto: (image: CapturedImage, maxSidePixels: number) => Promise<CapturedImage>;
  /** Returns a compressed `image` as a file part for `FormData`. */
  createFormPart: (image: CapturedImage) => Promise<Blob>;
  /** Copies `image` to the documents directory, where it outlives the cache. */
  savePhoto: (photoId: string, image: CapturedImage) => Promise<void>;
  /** Returns the URI of a saved photo, or `null` when it is not on this phone. */
  findPhotoUri: (photoId: string) => Promise<string | null>;
  deletePhoto: (photoId: string) => Promise<void>;
  /** Sends a saved photo as the part `image` of a multipart PUT. Resolves with the HTTP status code. */
  uploadPhoto: (transfer: PhotoTransfer) => Promise<number>;
  /** Saves the response body under `photoId`. Rejects, and saves nothing, unless the status is 2xx. */
  downloadPhoto: (transfer: PhotoTransfer) => Promise<void>;
}
