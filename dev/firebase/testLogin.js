// Exists only in the Auth emulator, where startDevBackend creates it.
const TEST_LOGIN = { email: 'listener@verso.test', password: 'side-a-side-b' };

module.exports = { TEST_LOGIN };
