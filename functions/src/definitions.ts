import { requestLinkCode } from './auth/requestLinkCode';
import { requestSignInCode } from './auth/requestSignInCode';
import { verifyLinkCode } from './auth/verifyLinkCode';
import { verifySignInCode } from './auth/verifySignInCode';
import { createComment } from './comments/createComment';
import { deleteComment } from './comments/deleteComment';
import { onLikeWritten } from './likes/onLikeWritten';
import { setLike } from './likes/setLike';
import { getHiddenPhoto } from './media/getHiddenPhoto';
import { removePhoto } from './media/removePhoto';
import { removeUnusedUploads } from './media/removeUnusedUploads';
import { servePhoto } from './media/servePhoto';
import { uploadPhoto } from './media/uploadPhoto';
import { createPost } from './posts/createPost';
import { deletePost } from './posts/deletePost';
import { ensureLikeHistogram } from './radar/ensureLikeHistogram';
import { refreshLikeHistogram } from './radar/refreshLikeHistogram';
import type { FunctionDefinition } from './runtime/definition';
import { createProfile } from './users/createProfile';
import { onUserWritten } from './users/onUserWritten';

/** Every deployed function, in alphabetical order. */
export const FUNCTION_DEFINITIONS: FunctionDefinition[] = [
  createComment,
  createPost,
  createProfile,
  deleteComment,
  getHiddenPhoto,
  onLikeWritten,
  onUserWritten,
  removePhoto,
  removeUnusedUploads,
  servePhoto,
  deletePost,
  ensureLikeHistogram,
  onLikeWritten,
  onUserWritten,
  refreshLikeHistogram,
  setLike,
  uploadPhoto,
  requestLinkCode,
  requestSignInCode,
  setLike,
  verifyLinkCode,
  verifySignInCode,
];
