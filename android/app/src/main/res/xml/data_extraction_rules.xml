<?xml version="1.0" encoding="utf-8"?>
<!--
  API 31 and later. An include excludes everything else: keychain ciphertext, whose key cannot leave
  the device, the sign-in session and private files.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="mmkv" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv" />
    </device-transfer>
</data-extraction-rules>
