export interface PhotoZoomProps {
  /** The full-size paths. */
  photos: readonly string[];
  firstIndex: number;
  onClose: () => void;
}
