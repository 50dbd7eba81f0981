<?xml version="1.0" encoding="utf-8"?>
<!--
  API 31 and later. An include excludes everything else: keychain ciphertext, whose key cannot leave
  the device, the sign-in session and private files. A cloud backup stops at 25 MB, so it holds
  only the newest snapshot.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="systemBackup" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv" />
        <include domain="file" path="systemBackup" />
    </device-transfer>
</data-extraction-rules>
