<resources>
    <color name="primary">#1600FF</color>
</resources>
