/** Bounds on input, shared by the app's forms and the server's routes. */
export const limits = {
  pageSize: 100,
  defaultPageSize: 20,
  nameLength: 100,
  titleLength: 200,
  descriptionLength: 5_000,
  addressLength: 300,
  noteLength: 500,
  reviewLength: 1_000,
  messageLength: 2_000,
  searchLength: 200,
  priceMinor: 100_000_000_000,
  stock: 1_000_000,
  quantity: 999,
  cartLines: 100,
  photos: 8,
  bodyBytes: 256 * 1024,
  bodyDepth: 8,
  /** From one network address, which many phones may share. */
  requestsPerMinute: 6_000,
  uploadBytes: 25 * 1024 * 1024,
  imagePixels: 120_000_000,
} as const;
