<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="window_background">#000000</color>
    <color name="text_primary">#f5f5f5</color>
    <color name="control">#6b6b6b</color>
    <color name="text_highlight">#55f5f5f5</color>
    <bool name="is_light_theme">false</bool>
</resources>
