import { deleteAccount } from './accountDeletion/deleteAccount';
import { finishAccountDeletions } from './accountDeletion/finishAccountDeletions';
import { onDeletionJobWritten } from './accountDeletion/onDeletionJobWritten';
import { serveDeletionPage } from './accountDeletion/serveDeletionPage';
import { exchangeProof } from './attestation/exchangeProof';
import { issueChallenge } from './attestation/issueChallenge';
import { getAccountStatus } from './auth/getAccountStatus';
import { requestLinkCode } from './auth/requestLinkCode';
import { requestSignInCode } from './auth/requestSignInCode';
import { verifyLinkCode } from './auth/verifyLinkCode';
import { verifySignInCode } from './auth/verifySignInCode';
import { createComment } from './comments/createComment';
import { deleteComment } from './comments/deleteComment';
import { logErrorReport } from './errorReports/logErrorReport';
import { cancelEvent } from './events/cancelEvent';
import { checkIn } from './events/checkIn';
import { createEvent } from './events/createEvent';
import { editEvent } from './events/editEvent';
import { finishEvent } from './events/finishEvent';
import { onEventJobWritten } from './events/onEventJobWritten';
import { sendAnnouncement } from './events/sendAnnouncement';
import { sendEventReminders } from './events/sendEventReminders';
import { setAttendance } from './events/setAttendance';
import { setParticipation } from './events/setParticipation';
import { serveLegalPage } from './legal/serveLegalPage';
import { onLikeWritten } from './likes/onLikeWritten';
import { setLike } from './likes/setLike';
import { getHiddenPhoto } from './media/getHiddenPhoto';
import { removePhoto } from './media/removePhoto';
import { removeUnusedUploads } from './media/removeUnusedUploads';
import { servePhoto } from './media/servePhoto';
import { uploadPhoto } from './media/uploadPhoto';
import { createReport } from './moderation/createReport';
import { onModerationCaseWritten } from './moderation/onModerationCaseWritten';
import { setCaseDecision } from './moderation/setCaseDecision';
import { createPayoutAccountLink } from './payouts/createPayoutAccountLink';
import { getTransferDate } from './payouts/getTransferDate';
import { onPayoutWritten } from './payouts/onPayoutWritten';
import { receiveStripeEvent } from './payouts/receiveStripeEvent';
import { refreshPayoutAccount } from './payouts/refreshPayoutAccount';
import { requestPayout } from './payouts/requestPayout';
import { retryPayouts } from './payouts/retryPayouts';
import { servePayoutReturnPage } from './payouts/servePayoutReturnPage';
import { cancelPost } from './posts/cancelPost';
import { createPost } from './posts/createPost';
import { deletePost } from './posts/deletePost';
import { editPost } from './posts/editPost';
import { setWebSharing } from './posts/setWebSharing';
import { preparePurchase } from './purchases/preparePurchase';
import { receiveAppStoreNotification } from './purchases/receiveAppStoreNotification';
import { syncPlayPurchases } from './purchases/syncPlayPurchases';
import { verifyReceipt } from './purchases/verifyReceipt';
import { onNotificationWritten } from './push/onNotificationWritten';
import { registerDeviceToken } from './push/registerDeviceToken';
import { unregisterDeviceToken } from './push/unregisterDeviceToken';
import { ensureLikeHistogram } from './radar/ensureLikeHistogram';
import { refreshLikeHistogram } from './radar/refreshLikeHistogram';
import { getOwnPosition } from './ranking/getOwnPosition';
import { refreshScoreHistograms } from './ranking/refreshScoreHistograms';
import type { CallableDefinition } from './runtime/callable';
import type { FunctionDefinition } from './runtime/definition';
import { onBlockWritten } from './safety/onBlockWritten';
import { sendTip } from './tips/sendTip';
import { createProfile } from './users/createProfile';
import { onUserWritten } from './users/onUserWritten';
import { setPrivacyOption } from './users/setPrivacyOption';
import { updateProfile } from './users/updateProfile';
import { serveWeb } from './web/serveWeb';

/** Every callable, trigger, schedule and HTTP endpoint, in alphabetical order. */
export const FUNCTION_DEFINITIONS: (CallableDefinition<unknown> | FunctionDefinition)[] = [
  cancelEvent,
  cancelPost,
  checkIn,
  createComment,
  createEvent,
  createPayoutAccountLink,
  createPost,
  createProfile,
  createReport,
  deleteAccount,
  deleteComment,
  deletePost,
  editEvent,
  editPost,
  ensureLikeHistogram,
  exchangeProof,
  finishAccountDeletions,
  finishEvent,
  getAccountStatus,
  getHiddenPhoto,
  getOwnPosition,
  getTransferDate,
  issueChallenge,
  logErrorReport,
  onBlockWritten,
  onDeletionJobWritten,
  onEventJobWritten,
  onLikeWritten,
  onModerationCaseWritten,
  onNotificationWritten,
  onPayoutWritten,
  onUserWritten,
  preparePurchase,
  receiveAppStoreNotification,
  receiveStripeEvent,
  refreshLikeHistogram,
  refreshScoreHistograms,
  refreshPayoutAccount,
  registerDeviceToken,
  removePhoto,
  removeUnusedUploads,
  requestLinkCode,
  requestPayout,
  requestSignInCode,
  retryPayouts,
  sendAnnouncement,
  sendEventReminders,
  sendTip,
  serveDeletionPage,
  serveLegalPage,
  servePayoutReturnPage,
  servePhoto,
  serveWeb,
  setAttendance,
  setCaseDecision,
  setLike,
  setParticipation,
  setPrivacyOption,
  setWebSharing,
  syncPlayPurchases,
  unregisterDeviceToken,
  updateProfile,
  uploadPhoto,
  verifyLinkCode,
  verifyReceipt,
  verifySignInCode,
];
