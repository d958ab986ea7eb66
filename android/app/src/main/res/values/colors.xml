<resources>
    <color name="bootsplash_background">#14553f</color>
    <color name="bottle">#14553f</color>
    <color name="paper">#fbf6ec</color>
</resources>
