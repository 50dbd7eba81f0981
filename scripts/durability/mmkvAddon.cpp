// Exposes MMKV's core to Node with the same calls as react-native-mmkv's host object.
// The first argument of each function is the id of the MMKV file.
#include <MMKV.h>
#include <node_api.h>
#include <string>
#include <vector>

static std::vector<std::string> getArguments(napi_env env, napi_callback_info info) {
  size_t argumentCount = 3;
  napi_value values[3];
  napi_get_cb_info(env, info, &argumentCount, values, nullptr, nullptr);
  std::vector<std::string> arguments(argumentCount);
  for (size_t index = 0; index < argumentCount; index++) {
    size_t length = 0;
    napi_get_value_string_utf8(env, values[index], nullptr, 0, &length);
    arguments[index].resize(length);
    napi_get_value_string_utf8(env, values[index], arguments[index].data(), length + 1, nullptr);
  }
  return arguments;
}

static napi_value createString(napi_env env, const std::string &text) {
  napi_value value;
  napi_create_string_utf8(env, text.data(), text.size(), &value);
  return value;
}

static napi_value setDirectory(napi_env env, napi_callback_info info) {
  MMKV::initializeMMKV(getArguments(env, info)[0], MMKVLogNone);
  return nullptr;
}

static napi_value getString(napi_env env, napi_callback_info info) {
  auto arguments = getArguments(env, info);
  std::string text;
  bool isPresent = MMKV::mmkvWithID(arguments[0])->getString(arguments[1], text);
  return isPresent ? createString(env, text) : nullptr;
}

static napi_value setString(napi_env env, napi_callback_info info) {
  auto arguments = getArguments(env, info);
  if (!MMKV::mmkvWithID(arguments[0])->set(arguments[2], arguments[1])) {
    napi_throw_error(env, nullptr, ("failed to set key " + arguments[1]).c_str());
  }
  return nullptr;
}

static napi_value deleteKey(napi_env env, napi_callback_info info) {
  auto arguments = getArguments(env, info);
  MMKV::mmkvWithID(arguments[0])->removeValueForKey(arguments[1]);
  return nullptr;
}

static napi_value getAllKeys(napi_env env, napi_callback_info info) {
  auto keys = MMKV::mmkvWithID(getArguments(env, info)[0])->allKeys();
  napi_value array;
  napi_create_array(env, &array);
  for (size_t index = 0; index < keys.size(); index++) {
    napi_set_element(env, array, index, createString(env, keys[index]));
  }
  return array;
}

static napi_value trimFile(napi_env env, napi_callback_info info) {
  MMKV *file = MMKV::mmkvWithID(getArguments(env, info)[0]);
  file->clearMemoryCache();
  file->trim();
  return nullptr;
}

#define DEFINE_METHOD(name) {#name, nullptr, name, nullptr, nullptr, nullptr, napi_default, nullptr}

NAPI_MODULE_INIT() {
  napi_property_descriptor methods[] = {
      DEFINE_METHOD(setDirectory), DEFINE_METHOD(getString),  DEFINE_METHOD(setString),
      DEFINE_METHOD(deleteKey),    DEFINE_METHOD(getAllKeys), DEFINE_METHOD(trimFile),
  };
  napi_define_properties(env, exports, std::size(methods), methods);
  return exports;
}
