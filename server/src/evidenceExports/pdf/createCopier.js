import {PDFArray, PDFDict, PDFName, PDFObjectCopier} from '@cantoo/pdf-lib';
import {getEntry, getName} from './pdfObjects.js';

function listReferences(dictionary, key) {
  return getEntry(dictionary, key, PDFArray)?.asArray() ?? [];
}

function readLayers(document) {
  const properties = getEntry(document.catalog, 'OCProperties', PDFDict);
  const defaults = getEntry(properties, 'D', PDFDict);
  const layers = listReferences(properties, 'OCGs');
  const isHidden = layer =>
    getName(defaults, 'BaseState') === 'OFF'
      ? !listReferences(defaults, 'ON').includes(layer)
      : listReferences(defaults, 'OFF').includes(layer);
  return {layers, hiddenLayers: layers.filter(isHidden)};
}

/**
 * Returns a function that copies an object of the document `source` into `target`, each referenced object only once.
 * The source's layers are registered in `target`, since readers would otherwise show a hidden one.
 */
export function createCopier(source, target) {
  const {copy} = PDFObjectCopier.for(source.context, target.context);
  const sourceLayers = readLayers(source);
  if (sourceLayers.layers.length > 0) {
    const targetLayers = readLayers(target);
    const mergeLayers = key => [...targetLayers[key], ...sourceLayers[key].map(copy)];
    const properties = {OCGs: mergeLayers('layers'), D: {OFF: mergeLayers('hiddenLayers')}};
    target.catalog.set(PDFName.of('OCProperties'), target.context.obj(properties));
  }
  return copy;
}
