/** Runs in the page. Returns the receipt's frame and the box of each image and line of text inside it. */
function measureBoxes() {
  const frame = document.querySelector('.frame');
  const boxes = Array.from(frame.querySelectorAll('img, svg'), image =>
    Object.assign(image.getBoundingClientRect().toJSON(), {name: image.tagName}),
  );
  frame.querySelectorAll('h1, p').forEach(element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    // A font's own ascent and descent exceed its glyphs, so a line counts as one em high.
    const halfHeight = parseFloat(getComputedStyle(element).fontSize) / 2;
    Array.from(range.getClientRects()).forEach(line => {
      const middle = line.top + line.height / 2;
      boxes.push({
        name: element.textContent,
        left: line.left,
        right: line.right,
        top: middle - halfHeight,
        bottom: middle + halfHeight,
      });
    });
  });
  return {frame: frame.getBoundingClientRect().toJSON(), boxes};
}

function isOverlapping(first, second) {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > 0.5 &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > 0.5
  );
}

function isInside(box, frame) {
  return box.left > frame.left && box.right < frame.right && box.top > frame.top && box.bottom < frame.bottom;
}

/** Describes each text or image of a receipt's HTML that leaves the frame or overlaps another. */
export async function findLayoutFaults(browser, html) {
  const page = await browser.newPage({offline: true});
  await page.setContent(html);
  const {frame, boxes} = await page.evaluate(measureBoxes);
  await page.close();
  return boxes.flatMap((box, index) => [
    ...(isInside(box, frame) ? [] : [`"${box.name}" is outside the frame`]),
    ...boxes
      .slice(index + 1)
      .filter(otherBox => isOverlapping(box, otherBox))
      .map(otherBox => `"${box.name}" overlaps "${otherBox.name}"`),
  ]);
}
