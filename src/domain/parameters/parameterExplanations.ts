import type { ControlMode, ParameterKey } from './parameter';

export interface ParameterExplanation {
  definition: string;
  importance: string;
  modes: Partial<Record<ControlMode, string>>;
}

const SUBSTRATE_EXPLANATION: ParameterExplanation = {
  definition: 'A pump that feeds nutrient solution, shown as a percentage of its maximum flow.',
  importance:
    'The feed sets how fast the culture grows once the batch is used up. Too much exhausts the oxygen and can overfill the vessel.',
  modes: {
    off: 'The pump stands still. A single dose is possible.',
    auto: 'The pump runs at the setpoint until you change it.',
    manual: 'The pump runs at the output that you set.',
    profile: 'The pump follows the saved feed profile. Leaving this mode pauses the profile.',
  },
};

export const PARAMETER_EXPLANATIONS: Record<ParameterKey, ParameterExplanation> = {
  temp: {
    definition: 'The temperature of the culture, measured by a probe in a well in the vessel.',
    importance: 'A few degrees too cold slows growth. A few degrees too warm can kill the culture.',
    modes: {
      off: 'No heating and no cooling.',
      auto: 'The controller heats or cools to hold the setpoint.',
    },
  },
  stirrer: {
    definition: 'The speed of the impeller, in revolutions per minute.',
    importance:
      'Stirring mixes the culture and breaks up bubbles, so that oxygen dissolves. Too fast damages delicate cells.',
    modes: {
      off: 'The motor stops.',
      auto: 'The controller holds the speed at the setpoint.',
      manual: 'The motor runs at the output that you set.',
    },
  },
  pH: {
    definition: 'How acidic or alkaline the culture is. 7 is neutral; lower is more acidic.',
    importance:
      'Growing cells usually make acid, and stop growing when the pH strays far from their optimum.',
    modes: {
      off: 'No acid and no base is added.',
      auto: 'The controller adds acid or base to hold the setpoint.',
    },
  },
  DO: {
    definition:
      'Dissolved oxygen, as a percentage of what the medium holds when saturated with air.',
    importance:
      'It starts near 100 % and falls as the culture grows. Without enough, growth slows and by-products build up.',
    modes: {
      off: 'DO is only measured.',
      auto: 'The controller adds oxygen when DO falls to the setpoint.',
      manual: 'Oxygen is added at the output that you set.',
    },
  },
  gasFlow: {
    definition: 'The gas that is bubbled through the culture, in litres per minute.',
    importance: 'It brings oxygen in and carries carbon dioxide out. Too much makes foam.',
    modes: {
      off: 'The gas valve is closed.',
      auto: 'The controller holds the flow at the setpoint.',
      manual: 'The valve stays at the output that you set.',
    },
  },
  foam: {
    definition: 'A sensor above the liquid that has contact when foam reaches it.',
    importance:
      'Foam that reaches the exhaust filter blocks it and opens the culture to contamination.',
    modes: {
      off: 'Foam is only detected.',
      auto: 'On contact, the antifoam pump runs for the dose time.',
    },
  },
  level: {
    definition: 'A sensor that has contact when the liquid reaches its tip.',
    importance: 'Feed and base add volume. An overfull vessel wets its exhaust filter.',
    modes: {
      off: 'The level is only detected.',
      auto: 'On contact, the harvest pump runs for the dose time.',
    },
  },
  substrateA: SUBSTRATE_EXPLANATION,
  substrateB: SUBSTRATE_EXPLANATION,
};
