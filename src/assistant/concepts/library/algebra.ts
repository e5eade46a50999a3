import type { Concept } from '../concept';

export const ALGEBRA_CONCEPTS: Concept[] = [
  {
    id: 'linear_equations',
    title: 'Solving linear equations',
    text: 'An equation says that two sides are equal, and algebra uses a letter for the unknown. Do the same thing to both sides until the letter stands alone, undoing additions first and multiplications next. Put the answer back in to check it.',
    example: {
      problem: 'For 3x + 5 = 20, subtract 5 and divide by 3.',
      expression: '(20-5)/3',
      result: '5',
    },
  },
  {
    id: 'quadratic_formula',
    title: 'Quadratic equations and the quadratic formula',
    text: 'A quadratic equation has the form ax² + bx + c = 0, and its graph is a parabola. Its solutions are x = (−b ± √(b² − 4ac)) ÷ 2a: one with the plus sign and one with the minus.',
    example: {
      problem: 'Find the larger solution of x² − 5x + 6 = 0.',
      expression: '(5+sqrt(5^2-4*1*6))/(2*1)',
      result: '3',
    },
  },
  {
    id: 'discriminant',
    title: 'The discriminant',
    text: 'The discriminant of ax² + bx + c is b² − 4ac. When it is positive the equation has two real solutions, when it is zero there is one, and when it is negative the two solutions are complex.',
    example: {
      problem: 'x² + 2x + 5 = 0 has no real solution.',
      expression: '2^2-4*1*5',
      result: '-16',
    },
  },
  {
    id: 'simultaneous_equations',
    title: 'Simultaneous equations (systems)',
    text: 'A system is several equations that must all be true at once. Add or subtract multiples of them until one unknown drops out, solve for the other, and substitute it back. Parallel lines give no solution, and identical lines give infinitely many.',
    example: {
      problem: 'Adding x + y = 10 and x − y = 4 gives 2x = 14. Find x.',
      expression: '(10+4)/2',
      result: '7',
    },
  },
  {
    id: 'slope',
    title: 'Slope of a line',
    text: 'Slope, or gradient, is rise over run: the change in y divided by the change in x. In y = mx + b, m is the slope and b is the intercept, where the line crosses the y-axis.',
    example: {
      problem: 'A line passes through (1, 2) and (4, 11).',
      expression: '(11-2)/(4-1)',
      result: '3',
    },
  },
  {
    id: 'graphs',
    title: 'Graphs, roots and intersections',
    text: 'A function gives one y for each x, and its graph draws every such pair. A root is an x where the graph meets the x-axis, and an intersection is where two graphs meet. In the Graph Plotter, tap a marker to read either one.',
    example: { problem: 'x = 3 is a root of x² − 9.', expression: '3^2-9', result: '0' },
  },
  {
    id: 'logarithms',
    title: 'Logarithms (log)',
    text: 'A logarithm answers “to what power?”. log(1000) is 3 because 10³ is 1,000. log uses base 10, log2 uses base 2, and log(x, b) uses any base b. Logarithms turn multiplication into addition, and only positive numbers have one.',
    example: {
      problem: 'How many times must you double 1 to reach 1,024?',
      expression: 'log2(1024)',
      result: '10',
    },
  },
  {
    id: 'natural_logarithm',
    title: 'Natural logarithm (ln)',
    text: 'ln is the logarithm with base e, about 2.718, while log uses base 10. It undoes exp, so it finds how long continuous growth takes to reach a target.',
    example: {
      problem: 'How many years does doubling take at 5%, compounded continuously?',
      expression: 'ln(2)/0.05',
      result: '≈13.86',
    },
  },
  {
    id: 'trigonometry',
    title: 'Trigonometry: sine, cosine and tangent',
    text: 'Trigonometry links a right triangle’s angles to its sides. Sine is opposite over hypotenuse, cosine is adjacent over hypotenuse, and tangent is opposite over adjacent: SOH CAH TOA. Pick the ratio that has the side you know and the side you want.',
    example: {
      problem: 'A 10 m ramp rises at 30°. How high is its top?',
      expression: '10*sin(30)',
      result: '5',
    },
  },
  {
    id: 'sine',
    title: 'Sine (sin)',
    text: 'In a right triangle, the sine of an angle is the opposite side divided by the hypotenuse. On a circle of radius 1 it is the height of the point at that angle, so it stays between −1 and 1.',
    example: {
      problem: 'A 6 m ladder leans at 60° to the ground. How high does it reach?',
      expression: '6*sin(60)',
      result: '≈5.196',
    },
  },
  {
    id: 'cosine',
    title: 'Cosine (cos)',
    text: 'In a right triangle, the cosine of an angle is the adjacent side divided by the hypotenuse. On a circle of radius 1 it is the horizontal position of the point at that angle.',
    example: {
      problem: 'A 6 m ladder leans at 60° to the ground. How far out is its foot?',
      expression: '6*cos(60)',
      result: '3',
    },
  },
  {
    id: 'tangent',
    title: 'Tangent (tan)',
    text: 'The tangent of an angle is the opposite side divided by the adjacent side, or sine divided by cosine. It is the slope of a line at that angle, and is undefined at 90°.',
    example: {
      problem: 'From 20 m away, you look up 35° to a treetop. How far above your eyes is it?',
      expression: '20*tan(35)',
      result: '≈14.00',
    },
  },
  {
    id: 'reciprocal_trigonometry',
    title: 'Secant, cosecant and cotangent',
    text: 'These are the reciprocals of the three main ratios: sec is 1 ÷ cos, csc is 1 ÷ sin, and cot is cos ÷ sin. Each is undefined where its divisor is zero.',
    example: { problem: 'cos(60°) is one half.', expression: 'sec(60)', result: '2' },
  },
  {
    id: 'inverse_trigonometry',
    title: 'Inverse trigonometry: arcsine, arccosine, arctangent',
    text: 'asin, acos and atan take a ratio and give back the angle. They are also written sin⁻¹, cos⁻¹ and tan⁻¹, which does not mean 1 ÷ sin. asin and acos accept only values from −1 to 1.',
    example: {
      problem: 'A ramp rises 1 m over 12 m. Find its angle in degrees.',
      expression: 'atan(1/12)',
      result: '≈4.76',
    },
  },
  {
    id: 'hyperbolic_functions',
    title: 'Hyperbolic functions: sinh, cosh, tanh',
    text: 'These are built from e: sinh(x) is (eˣ − e⁻ˣ) ÷ 2, cosh(x) is (eˣ + e⁻ˣ) ÷ 2, and tanh is their ratio. A hanging chain has the shape of cosh. asinh, acosh and atanh undo them, and the angle unit does not affect any of them.',
    example: { problem: 'Evaluate cosh at 1.', expression: 'cosh(1)', result: '≈1.5431' },
  },
  {
    id: 'radians',
    title: 'Radians and degrees',
    text: 'Both measure angles. A full turn is 360 degrees or 2π radians, and one radian is the angle whose arc is as long as the radius. Multiply degrees by π ÷ 180 to get radians. The DEG or RAD badge shows which one the calculator is using.',
    example: { problem: 'Convert 90° to radians.', expression: '90*pi/180', result: '≈1.5708' },
  },
  {
    id: 'complex_numbers',
    title: 'Imaginary and complex numbers',
    text: 'No real number has a negative square, so i is defined as a number whose square is −1. A complex number, such as 3 + 4i, has a real part and an imaginary part. The Equation Solver shows complex solutions, while the calculator itself works with real numbers only.',
    example: { problem: 'How far is 3 + 4i from zero?', expression: 'sqrt(3^2+4^2)', result: '5' },
  },
];
