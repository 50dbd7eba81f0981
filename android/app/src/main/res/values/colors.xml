<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="window_background">#ffffff</color>
    <color name="text_primary">#0a0a0a</color>
    <color name="control">#8f8f8f</color>
    <color name="text_highlight">#330a0a0a</color>
    <bool name="is_light_theme">true</bool>
</resources>
