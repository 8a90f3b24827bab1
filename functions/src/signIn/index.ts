export { requestSignInCode } from './requestSignInCode';
export { verifySignInCode } from './verifySignInCode';
