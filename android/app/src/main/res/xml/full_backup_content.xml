<?xml version="1.0" encoding="utf-8"?>
<!-- The equivalent of data_extraction_rules.xml for API 30 and earlier. -->
<full-backup-content>
    <include domain="file" path="systemBackup" />
</full-backup-content>
