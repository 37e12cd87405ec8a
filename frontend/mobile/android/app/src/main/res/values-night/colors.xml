<resources>
    <color name="primary">#8FD5A6</color>
    <color name="background">#111412</color>
    <color name="text">#E1E3DF</color>
    <color name="text_muted">#B9C2B9</color>
</resources>
