import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import uuid from "react-native-uuid";
import Photo from "../../components/media/Photo";

const START_MS = 300;
const SHOT_MS = 200;

function drawPillar(isLit) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="400" opacity="${isLit ? 1 : 0.7}">
    <path d="M0 0h300v400H0z" fill="dimgray"/><path d="M80 0h140v400H80z" fill="silver"/>
    <path d="M80 110h140v130H80z" fill="navy"/>
    <text x="150" y="195" fill="white" font-size="56" font-family="sans-serif" text-anchor="middle">C42</text>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export function createCameraView(world, clock) {
  let isShooting = false;

  async function shoot(isLit) {
    if (isShooting) throw new Error("A capture is already running.");
    isShooting = true;
    await new Promise((resolve) => clock.after(SHOT_MS, resolve));
    isShooting = false;

    if (world.isStorageFull) throw new Error("The shot could not be written.");
    const uri = `${drawPillar(isLit)}#${uuid.v4()}`;
    world.shots.push(uri);
    return uri;
  }

  return function CameraView({ ref, isTorchOn, onReady }) {
    const handleReady = useEffectEvent(onReady);
    useEffect(() => clock.after(START_MS, () => handleReady()), []);
    useImperativeHandle(ref, () => ({ shoot: () => shoot(isTorchOn) }));

    return <Photo uri={drawPillar(isTorchOn)} fit="cover" />;
  };
}
