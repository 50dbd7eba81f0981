module.exports = function stopBackend() {
  return globalThis.devBackend.stop();
};
