import type { Concept } from '../concept';

export const MEASUREMENT_CONCEPTS: Concept[] = [
  {
    id: 'pythagorean_theorem',
    title: 'The Pythagorean theorem',
    text: 'In a right triangle, a² + b² = c², where c is the hypotenuse, the side opposite the right angle. To find c, add the squares and take the square root. To find a shorter side, subtract instead.',
    example: {
      problem: 'Find the diagonal of a 6 by 8 rectangle.',
      expression: 'sqrt(6^2+8^2)',
      result: '10',
    },
  },
  {
    id: 'circle',
    title: 'Area and circumference of a circle',
    text: 'The radius r runs from the center to the edge, and the diameter is twice that. The circumference, the distance around, is 2πr. The area is πr².',
    example: {
      problem: 'Find the area of a circle with a radius of 5.',
      expression: 'pi*5^2',
      result: '≈78.54',
    },
  },
  {
    id: 'rectangle',
    title: 'Area and perimeter of a rectangle or square',
    text: 'Area is the surface that a shape covers, and perimeter is the distance around it. For a rectangle, the area is length × width and the perimeter is 2 × (length + width). A square is the case where both are equal.',
    example: {
      problem: 'Find the floor area of a room 12 ft by 15 ft.',
      expression: '12*15',
      result: '180',
    },
  },
  {
    id: 'triangle',
    title: 'Area and angles of a triangle',
    text: 'A triangle is half of a rectangle with the same base and height, so its area is base × height ÷ 2. The height is measured at a right angle to the base. The three angles always add up to 180°.',
    example: {
      problem: 'A triangle has a base of 10 and a height of 7.',
      expression: '10*7/2',
      result: '35',
    },
  },
  {
    id: 'trapezoid',
    title: 'Area of a trapezoid or parallelogram',
    text: 'For a trapezoid, average the two parallel sides and multiply by the distance between them. In a parallelogram those sides are equal, so the area is base × height.',
    example: {
      problem: 'The parallel sides are 6 and 10, and they are 4 apart.',
      expression: '(6+10)/2*4',
      result: '32',
    },
  },
  {
    id: 'box_volume',
    title: 'Volume of a box or cube',
    text: 'Volume is the space inside a solid, measured in cubic units. For a box it is length × width × height, and for a cube it is the side cubed. The surface area is the total area of the six faces.',
    example: {
      problem: 'A tank is 50 cm by 30 cm by 40 cm. How many cubic centimeters does it hold?',
      expression: '50*30*40',
      result: '60000',
    },
  },
  {
    id: 'cylinder',
    title: 'Volume of a cylinder or cone',
    text: 'A cylinder’s volume is the area of its circular base times its height: πr²h. A cone with the same base and height holds exactly a third as much.',
    example: {
      problem: 'A can has a radius of 4 and a height of 10.',
      expression: 'pi*4^2*10',
      result: '≈502.65',
    },
  },
  {
    id: 'sphere',
    title: 'Volume and surface area of a sphere',
    text: 'A sphere of radius r has a volume of 4/3 × πr³ and a surface area of 4πr². Doubling the radius gives eight times the volume.',
    example: {
      problem: 'Find the volume of a ball with a radius of 3.',
      expression: '4/3*pi*3^3',
      result: '≈113.10',
    },
  },
  {
    id: 'unit_conversion',
    title: 'Unit conversion and the metric system',
    text: 'To convert, multiply by the number of new units in one old unit. Metric units go in powers of ten: kilo is 1,000, centi is a hundredth and milli is a thousandth. For areas the factor is squared, and for volumes it is cubed.',
    example: {
      problem: 'One mile is 1.609344 km. Convert 5 miles.',
      expression: '5*1.609344',
      result: '8.04672',
    },
  },
  {
    id: 'temperature_scales',
    title: 'Temperature: Celsius, Fahrenheit and Kelvin',
    text: 'Water freezes at 0 °C or 32 °F, and boils at 100 °C or 212 °F. From Celsius, multiply by 9/5 and add 32 to get Fahrenheit, or add 273.15 to get kelvins. Nothing is colder than 0 K, absolute zero.',
    example: { problem: 'Convert 20 °C to Fahrenheit.', expression: '20*9/5+32', result: '68' },
  },
  {
    id: 'speed',
    title: 'Speed, distance and time',
    text: 'Speed is distance divided by time. So distance is speed × time, and time is distance ÷ speed. An average speed is the total distance over the total time, not the average of the speeds.',
    example: {
      problem: 'How many hours do 210 miles take at 60 mph?',
      expression: '210/60',
      result: '3.5',
    },
  },
  {
    id: 'fuel_economy',
    title: 'Fuel economy (mpg)',
    text: 'Miles per gallon is the distance driven divided by the fuel used, so higher is better. Liters per 100 km is the other way round, so lower is better.',
    example: { problem: 'You drive 360 miles on 12 gallons.', expression: '360/12', result: '30' },
  },
  {
    id: 'date_difference',
    title: 'Counting days between dates',
    text: 'The Dates tool counts calendar days from the start date up to, but not including, the end date. Add 1 to count both. When adding months lands on a day that does not exist, it uses the last day of that month.',
    example: {
      problem: 'From March 20 to April 5 there are 11 days to the end of March, then 5 more.',
      expression: '11+5',
      result: '16',
    },
  },
  {
    id: 'leap_years',
    title: 'Leap years',
    text: 'A year is about 365.2422 days, so the calendar adds February 29 in years divisible by 4. Century years are the exception, unless they are divisible by 400: 2000 was a leap year and 2100 will not be.',
    example: {
      problem: 'Find the average length of a calendar year.',
      expression: '365+1/4-1/100+1/400',
      result: '365.2425',
    },
  },
  {
    id: 'memory_keys',
    title: 'Memory keys (M+, M−, MR, MC)',
    text: 'Memory holds one number while you work on others. M+ adds the current result to it and M− subtracts it. MR inserts the stored number, and MC clears it. The M badge shows while memory is not empty.',
    example: {
      problem: 'Press M+ after 3 × 4 and again after 5 × 6. MR then gives the total.',
      expression: '3*4+5*6',
      result: '42',
    },
  },
  {
    id: 'variables',
    title: 'Variables and Ans',
    text: 'Ans is your last result, at full precision. A variable keeps a value under a name of your own, such as rent, and you can use that name in any calculation or question. Add one in Memory & Variables.',
    example: {
      problem: 'With rent saved as 1,450, rent × 12 works out a year.',
      expression: '1450*12',
      result: '17400',
    },
  },
];
