export { uploadRoutes } from './routes';
export { assertOwnUploads, documentErasure, scheduleDocumentErasure, storeUpload } from './storage';
