const { RequestError } = require('./RequestError');

const DAILY_UPLOAD_LIMIT = 20;

const getQuotaDocument = (firestore, uid) =>
  firestore.collection('backupQuotas').doc(uid);

/** Counts one upload against the current UTC date, or throws at the limit. */
function consumeUploadQuota({ firestore, clock }, uid) {
  const quotaDocument = getQuotaDocument(firestore, uid);
  const date = new Date(clock.getTime()).toISOString().slice(0, 10);

  return firestore.runTransaction(async transaction => {
    const quota = (await transaction.get(quotaDocument)).data();
    const uploadCount = quota?.date === date ? quota.uploadCount : 0;
    if (uploadCount >= DAILY_UPLOAD_LIMIT) {
      throw new RequestError(
        'quota-exceeded',
        `the limit of ${DAILY_UPLOAD_LIMIT} uploads is reached for ${date} (UTC)`,
      );
    }
    transaction.set(quotaDocument, { date, uploadCount: uploadCount + 1 });
  });
}

function deleteUploadQuota({ firestore }, uid) {
  return getQuotaDocument(firestore, uid).delete();
}

module.exports = { DAILY_UPLOAD_LIMIT, consumeUploadQuota, deleteUploadQuota };
