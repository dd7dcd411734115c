/**
 * Runs in the page. Scales font sizes and line heights as the system's text size does, and returns a function that
 * undoes it. The DOM does not carry `allowFontScaling` or `maxFontSizeMultiplier`, so they are read from React's tree.
 */
function scaleText(fontScale) {
  function findProp(element, name) {
    let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber$'))];
    while (fiber && fiber.memoizedProps?.[name] === undefined) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps[name];
  }

  function getScale(element) {
    const isFixed = findProp(element, 'allowFontScaling') === false;
    return isFixed ? 1 : Math.min(fontScale, findProp(element, 'maxFontSizeMultiplier') || fontScale);
  }

  // Everything is measured first, because nested text inherits its size.
  const measurements = [...document.querySelectorAll('#root :is([dir="auto"], span, input, textarea)')].map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {
      element,
      sizes: {fontSize, lineHeight},
      inlineSizes: {fontSize: element.style.fontSize, lineHeight: element.style.lineHeight},
    };
  });
  for (const {element, sizes} of measurements) {
    for (const [property, size] of Object.entries(sizes)) {
      element.style[property] = size === 'normal' ? size : `${parseFloat(size) * getScale(element)}px`;
    }
  }
  return () => measurements.forEach(({element, inlineSizes}) => Object.assign(element.style, inlineSizes));
}

module.exports = {scaleText};
