// Bundled on its own and imported on demand: it is six times the size of the rest of the script.
export { default as lottie } from 'lottie-web/build/player/lottie_light';
