export { addAddress, findOwnAddress } from './addresses';
export { validField } from './contact';
export { accountRoutes } from './routes';
export { authenticate } from './sessions';
export { signIn } from './sign-in';
export { users, type AddressRow, type UserRow } from './tables';
export {
  displayNames,
  ensureAccount,
  eraseUser,
  findUser,
  findUsers,
  lockUser,
  makeOperator,
  updateUser,
  viewerOf,
} from './users';
